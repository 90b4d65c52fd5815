package verification

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/jpeg"
	"math/bits"

	"github.com/corona10/goimagehash"
	"github.com/disintegration/imaging"
	"github.com/jackc/pgx/v5/pgtype"
)

const (
	bandCount = 4
	bandBits  = 16
	// maxHashDistance is generous: the hash only selects candidates for the comparison of grids.
	maxHashDistance = 12
	gridSize        = 32
	// maxCellDifference is the largest change of one grid cell, out of 255, that resizing and
	// recompression explain. Removing an object changes the cells that it covered by far more.
	maxCellDifference = 22
)

// fingerprint describes a photo independently of its size and compression.
type fingerprint struct {
	hash uint64
	// grid is the photo in gray, reduced to gridSize x gridSize cells.
	grid *image.NRGBA
}

func computeFingerprint(content []byte) (fingerprint, error) {
	photo, err := jpeg.Decode(bytes.NewReader(content))
	if err != nil {
		return fingerprint{}, fmt.Errorf("decode photo: %w", err)
	}
	hash, err := goimagehash.PerceptionHash(photo)
	if err != nil {
		return fingerprint{}, fmt.Errorf("hash photo: %w", err)
	}
	grid := imaging.Grayscale(imaging.Resize(photo, gridSize, gridSize, imaging.Linear))
	return fingerprint{hash: hash.GetHash(), grid: grid}, nil
}

// isCopyOf requires every cell to match. The hash alone cannot tell a copy from an honest
// after-photo from the same angle, in which most of the scene is unchanged.
func (f fingerprint) isCopyOf(other fingerprint) bool {
	return bits.OnesCount64(f.hash^other.hash) <= maxHashDistance && f.measureLargestDifference(other) <= maxCellDifference
}

func (f fingerprint) measureLargestDifference(other fingerprint) int {
	largestDifference := 0
	for index, value := range f.grid.Pix {
		difference := int(value) - int(other.grid.Pix[index])
		largestDifference = max(largestDifference, difference, -difference)
	}
	return largestDifference
}

// listBands returns the values of photo_hashes.band.
func (f fingerprint) listBands() []int {
	bands := make([]int, bandCount)
	for index := range bands {
		bands[index] = index<<bandBits | int(f.hash>>(index*bandBits)&(1<<bandBits-1))
	}
	return bands
}

// listNeighborBands adds every band with one bit flipped. A hash that differs from this one in at
// most 7 bits has one of the results among its bands.
func (f fingerprint) listNeighborBands() []int {
	var neighbors []int
	for _, band := range f.listBands() {
		neighbors = append(neighbors, band)
		for bitIndex := range bandBits {
			neighbors = append(neighbors, band^(1<<bitIndex))
		}
	}
	return neighbors
}

// encodeHash returns the value of photo_hashes.hash.
func (f fingerprint) encodeHash() pgtype.Bits {
	return pgtype.Bits{Bytes: binary.BigEndian.AppendUint64(nil, f.hash), Len: bandCount * bandBits, Valid: true}
}

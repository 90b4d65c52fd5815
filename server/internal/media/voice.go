package media

import (
	"bytes"
	"fmt"
	"slices"

	"github.com/abema/go-mp4"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
)

const maxVoiceNoteSeconds = 120

// aacObjectTypes are the MPEG-4 object type indications of MPEG-4 and MPEG-2 AAC.
var aacObjectTypes = []byte{0x40, 0x66, 0x67, 0x68}

func isMP4(content []byte) bool {
	return len(content) >= 8 && string(content[4:8]) == "ftyp"
}

// normalizeVoiceNote checks that content has one AAC track and erases its metadata in place.
// It does not use mp4.Probe, which allocates memory for every sample that a file declares.
func normalizeVoiceNote(content []byte) (normalizedFile, error) {
	reader := bytes.NewReader(content)
	if !hasCompleteBoxes(reader) {
		return normalizedFile{}, newInvalidFileError("file is a truncated or malformed MP4 container")
	}
	tracks, err := mp4.ExtractBox(reader, nil, mp4.BoxPath{mp4.BoxTypeMoov(), mp4.BoxTypeTrak()})
	if err != nil {
		return normalizedFile{}, newInvalidFileError("file is not a valid MP4 container: %v", err)
	}
	if len(tracks) != 1 {
		return normalizedFile{}, newUnsupportedTypeError()
	}
	durationSeconds, err := readAACDuration(reader, tracks[0])
	if err != nil {
		return normalizedFile{}, err
	}
	// A recorder that is stopped at the limit overshoots it by a few frames.
	if durationSeconds >= maxVoiceNoteSeconds+1 {
		return normalizedFile{}, apperror.New(apperror.KindInvalid, api.ErrorCodeVoiceNoteTooLong,
			"file lasts %.0f s; the limit is %d s", durationSeconds, maxVoiceNoteSeconds).
			WithParam("maxSeconds", maxVoiceNoteSeconds).WithField(fileField, api.FieldErrorCodeTooLong, nil)
	}
	if err := eraseMP4Metadata(content); err != nil {
		return normalizedFile{}, newInvalidFileError("file is not a valid MP4 container: %v", err)
	}
	return normalizedFile{kind: api.MediaKindVoice, content: content, durationSeconds: new(max(int(durationSeconds), 1))}, nil
}

// readAACDuration sums the sample table, which is what a player plays, whatever the header says.
func readAACDuration(reader *bytes.Reader, track *mp4.BoxInfo) (float64, error) {
	sampleTable := mp4.BoxPath{mp4.BoxTypeMdia(), mp4.BoxTypeMinf(), mp4.BoxTypeStbl()}
	boxes, err := mp4.ExtractBoxesWithPayload(reader, track, []mp4.BoxPath{
		{mp4.BoxTypeMdia(), mp4.BoxTypeMdhd()},
		slices.Concat(sampleTable, mp4.BoxPath{mp4.BoxTypeStts()}),
		slices.Concat(sampleTable, mp4.BoxPath{mp4.BoxTypeStsd(), mp4.BoxTypeMp4a(), mp4.BoxTypeEsds()}),
	})
	if err != nil {
		return 0, newInvalidFileError("file has an invalid track: %v", err)
	}
	var isAAC bool
	var tickCount, ticksPerSecond float64
	for _, box := range boxes {
		switch payload := box.Payload.(type) {
		case *mp4.Mdhd:
			ticksPerSecond = float64(payload.Timescale)
		case *mp4.Stts:
			for _, entry := range payload.Entries {
				tickCount += float64(entry.SampleCount) * float64(entry.SampleDelta)
			}
		case *mp4.Esds:
			isAAC = slices.ContainsFunc(payload.Descriptors, func(descriptor mp4.Descriptor) bool {
				config := descriptor.DecoderConfigDescriptor
				return config != nil && slices.Contains(aacObjectTypes, config.ObjectTypeIndication)
			})
		}
	}
	if !isAAC {
		return 0, newUnsupportedTypeError()
	}
	if tickCount == 0 || ticksPerSecond == 0 {
		return 0, newInvalidFileError("file has no audio samples")
	}
	return tickCount / ticksPerSecond, nil
}

// hasCompleteBoxes checks that the top-level boxes fill the file exactly. The library does not, and
// a size that overflows would make it seek backward and loop forever.
func hasCompleteBoxes(reader *bytes.Reader) bool {
	const maxBoxCount = 32
	for range maxBoxCount {
		box, err := mp4.ReadBoxInfo(reader)
		if err != nil || box.Size < box.HeaderSize || box.Size-box.HeaderSize > uint64(reader.Len()) {
			return false
		}
		if _, err := box.SeekToEnd(reader); err != nil || reader.Len() == 0 {
			return err == nil
		}
	}
	return false
}

// eraseMP4Metadata turns the boxes that can hold a location or a device name into empty "free"
// boxes of the same size, so that every sample offset stays valid.
func eraseMP4Metadata(content []byte) error {
	boxes, err := mp4.ExtractBoxes(bytes.NewReader(content), nil, []mp4.BoxPath{
		{mp4.BoxTypeMoov(), mp4.BoxTypeUdta()},
		{mp4.BoxTypeMoov(), mp4.BoxTypeMeta()},
		{mp4.BoxTypeMoov(), mp4.BoxTypeTrak(), mp4.BoxTypeUdta()},
	})
	for _, box := range boxes {
		if box.Size < box.HeaderSize {
			return fmt.Errorf("box %s has size %d, less than its header", box.Type, box.Size)
		}
		copy(content[box.Offset+4:], "free")
		clear(content[box.Offset+box.HeaderSize : box.Offset+box.Size])
	}
	return err
}

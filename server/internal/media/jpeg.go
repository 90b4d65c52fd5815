package media

import "encoding/binary"

// JPEG markers, from ITU-T T.81 table B.1.
const (
	markerPrefix       = 0xFF
	markerFirstRestart = 0xD0
	markerLastRestart  = 0xD7
	markerStartOfImage = 0xD8
	markerEndOfImage   = 0xD9
	markerStartOfScan  = 0xDA
	// Every marker from APP0 upward is an application segment, an extension or a comment.
	markerFirstMetadata = 0xE0
)

// stripJPEGMetadata copies a JPEG file without its application segments (EXIF, XMP, ICC),
// comments and trailing data. It returns false if the segment structure is irregular.
func stripJPEGMetadata(content []byte) ([]byte, bool) {
	if len(content) < 2 || content[0] != markerPrefix || content[1] != markerStartOfImage {
		return nil, false
	}
	output := append(make([]byte, 0, len(content)), content[:2]...)
	remaining := content[2:]
	for len(remaining) >= 2 && remaining[0] == markerPrefix {
		marker := remaining[1]
		if marker == markerEndOfImage {
			return append(output, remaining[:2]...), true
		}
		if !hasLengthField(marker) || len(remaining) < 4 {
			break
		}
		segmentLength := 2 + int(binary.BigEndian.Uint16(remaining[2:]))
		if segmentLength < 4 || segmentLength > len(remaining) {
			break
		}
		if marker == markerStartOfScan {
			segmentLength += measureScanData(remaining[segmentLength:])
		}
		if marker < markerFirstMetadata {
			output = append(output, remaining[:segmentLength]...)
		}
		remaining = remaining[segmentLength:]
	}
	return nil, false
}

func hasLengthField(marker byte) bool {
	const firstSegmentMarker = 0xC0
	isStandalone := marker >= markerFirstRestart && marker <= markerEndOfImage
	return marker >= firstSegmentMarker && marker != markerPrefix && !isStandalone
}

// measureScanData returns the length of the entropy-coded data at the start of content. Within
// that data, 0xFF is followed only by 0x00 or a restart marker.
func measureScanData(content []byte) int {
	for index := range len(content) - 1 {
		next := content[index+1]
		if content[index] == markerPrefix && next != 0 && (next < markerFirstRestart || next > markerLastRestart) {
			return index
		}
	}
	return len(content)
}

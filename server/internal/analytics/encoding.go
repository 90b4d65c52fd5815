package analytics

import (
	"encoding/binary"
	"iter"
	"maps"
	"slices"

	"github.com/google/uuid"
)

// A counter counts occurrences by key. Its encoding is a varint pair per key, in ascending order:
// the distance from the previous key, and the count.
type counter map[int]int

func (c counter) encode() []byte {
	encoded, previousKey := []byte{}, 0
	for _, key := range slices.Sorted(maps.Keys(c)) {
		encoded = binary.AppendUvarint(encoded, uint64(key-previousKey))
		encoded = binary.AppendUvarint(encoded, uint64(c[key]))
		previousKey = key
	}
	return encoded
}

func (c counter) addEncoded(encoded []byte) {
	for key, count := range decodeCounter(encoded) {
		c[key] += count
	}
}

func decodeCounter(encoded []byte) iter.Seq2[int, int] {
	return func(yield func(key, count int) bool) {
		for key := 0; len(encoded) > 0; {
			key += readVarint(&encoded)
			if !yield(key, readVarint(&encoded)) {
				return
			}
		}
	}
}

// completions counts done tasks, and the authors' answers to them.
type completions struct{ completedCount, confirmedCount, reopenedCount int }

// A workerCounter's encoding is, per worker, the id and a varint for each count.
type workerCounter map[uuid.UUID]*completions

func (c workerCounter) get(workerID uuid.UUID) *completions {
	counts := c[workerID]
	if counts == nil {
		counts = &completions{}
		c[workerID] = counts
	}
	return counts
}

func (c workerCounter) encode() []byte {
	encoded := []byte{}
	for workerID, counts := range c {
		encoded = append(encoded, workerID[:]...)
		for _, count := range []int{counts.completedCount, counts.confirmedCount, counts.reopenedCount} {
			encoded = binary.AppendUvarint(encoded, uint64(count))
		}
	}
	return encoded
}

func (c workerCounter) addEncoded(encoded []byte) {
	for len(encoded) > 0 {
		workerID := uuid.UUID(encoded)
		encoded = encoded[len(workerID):]
		counts := c.get(workerID)
		counts.completedCount += readVarint(&encoded)
		counts.confirmedCount += readVarint(&encoded)
		counts.reopenedCount += readVarint(&encoded)
	}
}

// readVarint advances encoded past the value that it returns.
func readVarint(encoded *[]byte) int {
	value, byteCount := binary.Uvarint(*encoded)
	if byteCount <= 0 {
		panic("analytics: a rollup holds an invalid varint")
	}
	*encoded = (*encoded)[byteCount:]
	return int(value)
}

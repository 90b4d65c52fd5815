package analytics

const (
	secondsPerMinute = 60
	secondsPerHour   = 60 * secondsPerMinute
	minutesPerDay    = 24 * 60
)

// A histogram counts resolution times by bucket. A bucket is one minute wide up to 24 hours and one
// hour wide beyond, which is the precision that the dashboard shows.
type histogram []int32

func getBucket(seconds int) int {
	if seconds < secondsPerDay {
		return max(0, seconds) / secondsPerMinute
	}
	return minutesPerDay + (seconds-secondsPerDay)/secondsPerHour
}

func getBucketSeconds(bucket int) int {
	if bucket < minutesPerDay {
		return bucket * secondsPerMinute
	}
	return secondsPerDay + (bucket-minutesPerDay)*secondsPerHour
}

func (h *histogram) add(bucket, count int) {
	if bucket >= len(*h) {
		*h = append(*h, make(histogram, bucket+1-len(*h))...)
	}
	(*h)[bucket] += int32(count)
}

// getMedianSeconds returns nil for an empty histogram. Of an even number of values, the median is
// the mean of the middle two.
func (h histogram) getMedianSeconds() *int {
	totalCount := 0
	for _, count := range h {
		totalCount += int(count)
	}
	if totalCount == 0 {
		return nil
	}
	return new((h.getSecondsAt((totalCount-1)/2) + h.getSecondsAt(totalCount/2)) / 2)
}

// getSecondsAt returns the value at index in the sorted values.
func (h histogram) getSecondsAt(index int) int {
	bucket := 0
	for ; index >= int(h[bucket]); bucket++ {
		index -= int(h[bucket])
	}
	return getBucketSeconds(bucket)
}

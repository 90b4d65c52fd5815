package seed

import (
	"math"
	"math/rand/v2"
	"time"
)

func pickItem[T any](random *rand.Rand, items []T) T { return items[random.IntN(len(items))] }

func (g *generator) hasChance(probability float64) bool { return g.random.Float64() < probability }

// pickDelay returns a log-normally distributed duration with the given median.
func (g *generator) pickDelay(median time.Duration) time.Duration {
	return time.Duration(float64(median) * math.Exp(0.8*g.random.NormFloat64())).Round(time.Second)
}

// pickTimeOfDay favors the morning and the evening.
func (g *generator) pickTimeOfDay() time.Duration {
	peakHour := pickItem(g.random, []float64{8, 9, 10, 13, 18, 19})
	hour := math.Mod(peakHour+2.2*g.random.NormFloat64()+24, 24)
	return time.Duration(hour * float64(time.Hour)).Round(time.Second)
}

// pickPosition returns a position that is normally distributed around center.
func (g *generator) pickPosition(center position, spreadMeters float64) position {
	return center.offset(spreadMeters*g.random.NormFloat64(), spreadMeters*g.random.NormFloat64())
}

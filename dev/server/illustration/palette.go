package illustration

import (
	"image/color"
	"math/rand/v2"
)

var (
	white      = rgb(0xFFFDF6)
	ink        = rgb(0x262A3B)
	steel      = rgb(0x8794A3)
	concrete   = rgb(0xC9C2B4)
	wood       = rgb(0x7A5238)
	mud        = rgb(0x66503A)
	sewage     = rgb(0x5E6B3A)
	water      = rgb(0x4DB2EC)
	leaf       = rgb(0x3E9B57)
	binGreen   = rgb(0x1FA463)
	binBlue    = rgb(0x2479D0)
	marigold   = rgb(0xFFB627)
	saffron    = rgb(0xF77F1E)
	vermilion  = rgb(0xE2453C)
	magenta    = rgb(0xD9418C)
	terracotta = rgb(0xC4623A)
	cardboard  = rgb(0xCE9B5F)
	shadow     = withOpacity(ink, 0.2)

	wallColors = []color.NRGBA{
		rgb(0xF4C95D), rgb(0xEE9B83), rgb(0x7CC6BF), rgb(0xF6E7C8), rgb(0x86A8DE),
		rgb(0xE98BA5), rgb(0xD77A53), rgb(0xB5CF87), rgb(0xB79AD6), rgb(0x4F8FB5),
	}
	accentColors  = []color.NRGBA{vermilion, binBlue, binGreen, saffron, magenta, rgb(0x0F8B8D)}
	foliageColors = []color.NRGBA{leaf, rgb(0x2F8560), rgb(0x5FA844)}
	bagColors     = []color.NRGBA{rgb(0x2E3242), rgb(0x2E3242), rgb(0x3A4152), rgb(0x3B7FC4), rgb(0xE8E6DF), rgb(0x3E8E63)}
	skyColors     = []color.NRGBA{rgb(0x6FC3F2), rgb(0x8FD6E3), rgb(0xFFB98A), rgb(0x86B5F5)}
	pavingColors  = []color.NRGBA{rgb(0xDDCBAE), rgb(0xD3A88C), rgb(0xC5C3BD)}
)

func rgb(hex uint32) color.NRGBA {
	return color.NRGBA{R: uint8(hex >> 16), G: uint8(hex >> 8), B: uint8(hex), A: 255}
}

func withOpacity(base color.NRGBA, opacity float64) color.NRGBA {
	base.A = uint8(opacity * 255)
	return base
}

func blend(from, to color.NRGBA, amount float64) color.NRGBA {
	blendChannel := func(a, b uint8) uint8 { return uint8(float64(a) + (float64(b)-float64(a))*amount) }
	return color.NRGBA{R: blendChannel(from.R, to.R), G: blendChannel(from.G, to.G), B: blendChannel(from.B, to.B), A: 255}
}

func darken(base color.NRGBA, amount float64) color.NRGBA  { return blend(base, ink, amount) }
func lighten(base color.NRGBA, amount float64) color.NRGBA { return blend(base, white, amount) }

func pickItem[T any](random *rand.Rand, items []T) T { return items[random.IntN(len(items))] }

func pickNumber(random *rand.Rand, low, high float64) float64 {
	return low + random.Float64()*(high-low)
}

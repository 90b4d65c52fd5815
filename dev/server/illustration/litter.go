package illustration

import (
	"image/color"
	"math/rand/v2"
)

func drawBag(c canvas, random *rand.Rand) {
	bag := pickItem(random, bagColors)
	c = c.rotate(pickNumber(random, -16, 16))
	c.fillPath(darken(bag, 0.2), "-6,-66 -19,-88 -3,-82 4,-91 18,-84 7,-66")
	c.fillPath(bag, "-7,-68 Q-46,-52 -46,-18 Q-46,3 0,2 Q48,3 46,-20 Q44,-52 7,-68")
	c.fillPath(darken(bag, 0.22), "7,-68 Q44,-52 46,-20 Q48,3 0,2 Q40,-14 7,-68")
	c.strokePath(lighten(bag, 0.3), 3, "-12,-56 Q-30,-44 -33,-24")
	c.fillRoundedRect(marigold, -9, -71, 18, 5, 2)
}

func drawCarton(c canvas) {
	c.fillRect(cardboard, -34, -46, 46, 46)
	c.fillPath(darken(cardboard, 0.2), "12,0 12,-46 36,-52 36,-8")
	c.fillPath(lighten(cardboard, 0.25), "-34,-46 -48,-62 0,-64 12,-46 30,-70 50,-70 36,-52 12,-45")
	c.fillRect(lighten(cardboard, 0.5), -16, -46, 9, 20)
}

func drawLitterItem(c canvas, random *rand.Rand) {
	accent := pickItem(random, accentColors)
	c = c.rotate(pickNumber(random, -50, 50))
	switch random.IntN(6) {
	case 0: // Bottle.
		c.fillPath(lighten(water, 0.55), "-20,-6 8,-6 16,-3 16,3 8,6 -20,6")
		c.fillRect(accent, -10, -6, 11, 12)
		c.fillRect(binBlue, 16, -3, 5, 6)
	case 1: // Snack packet.
		c.fillPath(accent, "-14,-10 0,-7 15,-10 12,0 15,9 0,7 -14,10 -11,0")
		c.fillCircle(marigold, 0, 0, 4.5)
	case 2: // Banana peel.
		c.fillPath(marigold, "0,-13 Q5,2 19,4 Q8,9 2,0 Q4,10 -3,12 -3,0 Q-9,9 -19,3 Q-6,1 -4,-13")
	case 3: // Cup.
		c.fillPath(white, "-8,-10 8,-10 5,9 -5,9")
		c.fillRect(accent, -6.5, -3, 13, 5)
	case 4: // Coconut shell.
		c.fillCircle(lighten(sewage, 0.15), 0, 0, 11)
		c.fillEllipse(white, 0, -6, 7, 3.5)
	default: // Paper.
		c.fillPath(lighten(concrete, 0.6), "-14,-4 -5,-11 3,-7 13,-9 15,3 5,9 -10,8")
	}
}

// scatterLitter draws itemCount items in a width by height rectangle around the origin.
func scatterLitter(c canvas, random *rand.Rand, itemCount int, width, height float64) {
	for range itemCount {
		drawLitterItem(c.translate(pickNumber(random, -width/2, width/2), pickNumber(random, -height/2, height/2)), random)
	}
}

func drawPuddle(c canvas, liquid color.NRGBA) {
	const outline = "-190,0 Q-200,-24 -120,-26 Q-60,-42 20,-30 Q120,-40 160,-18 Q226,-8 180,14 Q170,36 70,30 Q0,46 -80,28 Q-186,30 -190,0"
	c.scale(1.06).fillPath(darken(liquid, 0.25), outline)
	c.fillPath(liquid, outline)
	for _, ripple := range []string{"-150,-4 -96,-4", "-60,16 10,16", "90,4 146,4", "30,-16 70,-16"} {
		c.strokePath(lighten(liquid, 0.35), 3.5, ripple)
	}
}

// drawOdor draws odor lines and flies above the origin.
func drawOdor(c canvas, random *rand.Rand) {
	for _, x := range []float64{-62, 0, 62} {
		c.translate(x, pickNumber(random, -14, 14)).strokePath(rgb(0xA9BD4C), 6, "0,0 Q-16,-15 0,-30 Q16,-45 0,-60")
	}
	for range 6 {
		fly := c.translate(pickNumber(random, -130, 130), pickNumber(random, -60, 20))
		fly.fillEllipse(white, -4, -5, 4.5, 3)
		fly.fillEllipse(white, 4, -5, 4.5, 3)
		fly.fillEllipse(ink, 0, 0, 5, 3.8)
	}
}

func drawCrow(c canvas) {
	c.strokePath(ink, 2, "-4,0 -2,-14 5,-14 6,0")
	c.fillPath(ink, "-46,-14 -14,-36 Q8,-48 18,-36 Q22,-10 -8,-13")
	c.fillCircle(darken(steel, 0.4), 13, -38, 10)
	c.fillCircle(ink, 17, -45, 9)
	c.fillPath(ink, "22,-50 39,-44 22,-40")
	c.fillCircle(white, 19, -47, 1.7)
}

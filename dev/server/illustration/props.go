package illustration

import (
	"image/color"
	"math/rand/v2"
)

// Each prop has its origin at the center of its base.

func drawFoliage(c canvas, random *rand.Rand) {
	green := pickItem(random, foliageColors)
	for layerIndex, shade := range []color.NRGBA{darken(green, 0.25), green, lighten(green, 0.16)} {
		layer := c.translate(0, -14*float64(layerIndex)).scale(1 - 0.2*float64(layerIndex))
		for x := -75.0; x <= 75; x += 30 {
			layer.fillCircle(shade, x, x*x/160+pickNumber(random, -34, 6), pickNumber(random, 36, 52))
		}
	}
	blossom := pickItem(random, []color.NRGBA{vermilion, marigold, lighten(green, 0.4)})
	for range 26 {
		c.fillCircle(blossom, pickNumber(random, -85, 85), pickNumber(random, -55, 30), pickNumber(random, 2.5, 5))
	}
}

func drawTree(c canvas, random *rand.Rand) {
	c.fillEllipse(shadow, 0, 0, 70, 10)
	c.fillPath(wood, "-16,0 Q-8,-90 -14,-140 -50,-205 -38,-210 0,-160 30,-215 42,-208 12,-138 Q8,-80 16,0")
	c.fillPath(white, "-16,0 -12,-52 11.5,-52 16,0")
	c.fillPath(terracotta, "-16,0 -13.5,-26 13,-26 16,0")
	drawFoliage(c.translate(0, -235).scale(1.1), random)
}

func drawUtilityPole(c canvas) {
	pole := darken(steel, 0.45)
	c.fillPath(pole, "-6,0 -4,-360 4,-360 6,0")
	c.fillRect(pole, -34, -342, 68, 5)
	c.strokePath(pole, 4, "0,-270 Q-30,-312 -70,-300")
	c.fillEllipse(white, -78, -295, 15, 6)
	for _, wire := range []string{"-900,-370 Q-420,-270 -28,-345 Q150,-300 340,-350", "-900,-345 Q-400,-240 28,-345 Q180,-315 340,-330"} {
		c.strokePath(darken(steel, 0.65), 1.3, wire)
	}
}

func drawBunting(c canvas) {
	cord := flattenPath("-560,0 Q-280,80 0,20 Q280,80 560,0")
	c.strokeLine(white, 1.4, cord...)
	for index, p := range cord {
		c.translate(p.x, p.y).fillPath(accentColors[index%len(accentColors)], "-12,0 12,0 0,26")
	}
}

func drawRickshaw(c canvas) {
	c.fillEllipse(shadow, 0, 0, 118, 10)
	c.fillPath(darken(steel, 0.8), "-74,-130 92,-130 92,-30 -90,-30")
	c.fillRoundedRect(terracotta, 30, -100, 26, 60, 8)
	c.fillPath(marigold, "-96,-78 -76,-138 Q-70,-152 -50,-152 66,-152 Q102,-150 104,-110 104,-74 58,-74 58,-126 -52,-126 -60,-78")
	c.fillPath(lighten(water, 0.6), "-88,-84 -73,-126 -60,-126 -67,-84")
	c.fillRoundedRect(darken(marigold, 0.6), 70, -122, 20, 28, 6)
	c.fillPath(binGreen, "-96,-80 -58,-80 -50,-44 16,-44 26,-76 104,-76 106,-22 -100,-22 Q-112,-52 -96,-80")
	c.fillRect(marigold, -8, -128, 6, 86)
	c.fillRect(white, 26, -64, 78, 4)
	c.fillEllipse(rgb(0xFFF1BF), -103, -60, 6, 10)
	for _, x := range []float64{-80, 62} {
		c.fillCircle(darken(binGreen, 0.3), x, -24, 28)
		c.fillCircle(ink, x, -20, 22)
		c.fillCircle(concrete, x, -20, 9)
	}
}

func drawFruitCart(c canvas) {
	c.fillEllipse(shadow, 0, 0, 86, 9)
	c.fillRect(wood, -2, -190, 4, 130)
	c.fillPath(vermilion, "-92,-160 Q-66,-208 0,-210 Q66,-208 92,-160")
	c.fillPath(marigold, "-34,-160 Q-26,-200 0,-210 Q26,-200 34,-160")
	for pileIndex, fruit := range []color.NRGBA{saffron, lighten(leaf, 0.2), marigold} {
		for _, p := range flattenPath("-15,0 0,0 15,0 -8,-12 8,-12 0,-24") {
			c.fillCircle(fruit, float64(pileIndex-1)*48+p.x, p.y-82, 8)
		}
	}
	c.fillRoundedRect(binBlue, -78, -76, 156, 18, 3)
	for _, x := range []float64{-46, 46} {
		c.strokeLine(ink, 4, buildArc(point{x, -28}, 27, 27, 0, 1)...)
		for spokeIndex := range 4 {
			c.translate(x, -28).rotate(float64(spokeIndex)*45).fillRect(ink, -26, -0.7, 52, 1.4)
		}
	}
}

func drawPedestrian(c canvas, sari color.NRGBA) {
	skin := rgb(0xA8693F)
	c.fillEllipse(shadow, 0, 0, 36, 6)
	c.fillCircle(ink, 14, -152, 9)
	c.fillCircle(ink, 1, -158, 15)
	c.fillRect(skin, -5, -146, 9, 14)
	c.fillEllipse(skin, -4, -154, 11, 12)
	c.fillPath(sari, "-26,-3 Q-20,-70 -15,-92 Q-24,-134 -2,-136 Q20,-136 17,-94 Q26,-60 27,-3")
	c.fillPath(marigold, "-26,-3 -25,-12 27,-12 27,-3")
	c.fillPath(lighten(sari, 0.35), "-17,-88 6,-136 Q20,-136 24,-118 36,-58 22,-54 14,-100 -18,-66")
	c.strokePath(skin, 7, "-12,-122 -21,-98 -32,-78")
	c.strokePath(wood, 2, "-42,-60 -32,-78 -24,-60")
	c.fillRoundedRect(white, -48, -62, 30, 32, 4)
}

func drawPlanter(c canvas, blossom color.NRGBA) {
	c.fillEllipse(shadow, 0, 0, 34, 6)
	for index := range 7 {
		stem := c.translate(0, -42).rotate(float64(index-3) * 21)
		stem.fillPath(darken(leaf, float64(index%2)*0.25), "0,0 Q-18,-36 0,-62 Q18,-36 0,0")
	}
	for _, p := range flattenPath("-28,-84 0,-102 26,-86 -10,-72 14,-66") {
		c.fillCircle(blossom, p.x, p.y, 8)
		c.fillCircle(lighten(blossom, 0.6), p.x, p.y, 3)
	}
	c.fillPath(terracotta, "-25,-42 25,-42 17,0 -17,0")
	c.fillRoundedRect(lighten(terracotta, 0.2), -29, -48, 58, 11, 3)
}

func drawRangoli(c canvas, random *rand.Rand) {
	const outline = "0,0 Q64,-44 100,0 Q64,44 0,0"
	c.yAxis.y *= 0.26 // The pattern lies on the ground.
	for ringIndex, radius := range []float64{104, 70, 36} {
		petal := accentColors[(random.IntN(2)+2*ringIndex)%len(accentColors)]
		for petalIndex := range 10 {
			ray := c.rotate(float64(petalIndex*36 + ringIndex*18)).scale(radius / 100)
			ray.scale(1.14).fillPath(white, outline)
			ray.fillPath(petal, outline)
		}
	}
	c.fillCircle(marigold, 0, 0, 14)
}

func drawSparkles(c canvas, random *rand.Rand) {
	for _, p := range flattenPath("-170,-190 -128,-236 160,-214 196,-150") {
		sparkle := c.translate(p.x, p.y).scale(pickNumber(random, 0.7, 1.4))
		sparkle.fillPath(white, "0,-20 Q3,-3 20,0 Q3,3 0,20 Q-3,3 -20,0 Q-3,-3 0,-20")
	}
}

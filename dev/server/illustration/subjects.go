package illustration

import (
	"image/color"
	"math/rand/v2"
)

// A subject is the reported problem, drawn in front of the street.
type subject func(c canvas, random *rand.Rand, isClean bool)

var subjectsByCategory = map[string]subject{
	"garbage_pile":    drawGarbagePile,
	"overflowing_bin": drawBins,
	"dirty_toilet":    drawToiletBlock,
	"water_leak":      drawWaterMain,
	"blocked_drain":   drawDrain,
	"other":           drawBusStop,
}

func drawGarbagePile(c canvas, random *rand.Rand, isClean bool) {
	if isClean {
		for index, blossom := range []color.NRGBA{marigold, magenta, saffron} {
			drawPlanter(c.translate(float64(index-1)*112, -50).scale(1.3), blossom)
		}
		drawRangoli(c.translate(0, -10).scale(1.15), random)
		return
	}
	c.fillEllipse(withOpacity(mud, 0.45), 0, 6, 236, 32)
	c.fillPath(mud, "-215,8 Q-170,-30 -120,-76 Q-70,-164 0,-164 Q70,-160 116,-84 Q170,-36 215,8 Q0,34 -215,8")
	scatterLitter(c.translate(0, -100), random, 16, 150, 100)
	for _, p := range flattenPath("-14,-104 -84,-52 74,-56 -4,-36 -146,2 140,4 -56,14 52,18") {
		drawBag(c.translate(p.x+pickNumber(random, -12, 12), p.y).scale(pickNumber(random, 0.8, 1.1)), random)
		scatterLitter(c.translate(p.x, p.y), random, 3, 110, 20)
	}
	drawCarton(c.translate(pickNumber(random, -130, 130), 20).rotate(-8))
	scatterLitter(c.translate(0, 44), random, 16, 460, 70)
	drawCrow(c.translate(-196, 14))
	drawOdor(c.translate(0, -196), random)
}

func drawBins(c canvas, random *rand.Rand, isClean bool) {
	c.fillEllipse(shadow, 0, 4, 180, 16)
	for index, body := range []color.NRGBA{binGreen, binBlue} {
		bin := c.translate(float64(index)*152-76, 0)
		if !isClean {
			bin.translate(0, -168).rotate(float64(index)*24-12).fillRoundedRect(darken(body, 0.35), -64, -84, 128, 90, 10)
			bin.fillEllipse(mud, 0, -168, 62, 26)
			drawBag(bin.translate(-24, -156).scale(0.85), random)
			drawBag(bin.translate(26, -154).scale(0.75), random)
			scatterLitter(bin.translate(0, -176), random, 7, 120, 20)
		}
		drawBin(bin, body, isClean)
	}
	if isClean {
		drawPlanter(c.translate(-192, 4), marigold)
		return
	}
	for _, x := range []float64{-172, 168, 18} {
		drawBag(c.translate(x, 20).scale(pickNumber(random, 0.8, 1.05)), random)
	}
	scatterLitter(c.translate(0, 42), random, 22, 430, 64)
	drawOdor(c.translate(0, -250), random)
}

func drawBin(c canvas, body color.NRGBA, isClean bool) {
	c.fillCircle(ink, -48, -10, 16)
	c.fillCircle(ink, 48, -10, 16)
	c.fillPath(body, "-64,-160 64,-160 50,0 -50,0")
	c.fillPath(darken(body, 0.18), "42,-160 64,-160 50,0 33,0")
	c.fillRoundedRect(darken(body, 0.28), -71, -168, 142, 17, 5)
	for arrowIndex := range 3 {
		c.translate(-3, -84).rotate(float64(arrowIndex)*120).fillPath(white, "-25,13 8,13 8,7 23,17 8,27 8,21 -29,21")
	}
	if isClean {
		c.fillRoundedRect(darken(body, 0.28), -18, -195, 36, 14, 5)
		c.fillPath(lighten(body, 0.12), "-68,-168 Q-62,-187 -40,-187 40,-187 Q62,-187 68,-168")
		return
	}
	c.fillPath(mud, "-50,-151 -50,-126 Q-45,-116 -40,-126 -38,-142 -30,-140 -29,-132 Q-24,-124 -20,-134 -18,-151")
	c.fillPath(withOpacity(mud, 0.6), "-53,-34 Q-20,-14 4,-30 Q30,-44 52,-22 50,0 -50,0")
}

func drawToiletBlock(c canvas, random *rand.Rand, isClean bool) {
	tile := lighten(water, 0.72)
	if !isClean {
		tile = blend(tile, cardboard, 0.5)
	}
	c.fillEllipse(shadow, 0, 0, 205, 16)
	c.fillRect(tile, -172, -226, 344, 222)
	for offset := 0.0; offset < 344; offset += 28 {
		c.fillRect(darken(tile, 0.1), offset-172, -226, 1.5, 222)
		c.fillRect(darken(tile, 0.1), -172, min(offset, 220)-226, 344, 1.5)
	}
	c.fillRoundedRect(darken(binBlue, 0.3), -188, -242, 376, 20, 4)
	drawToiletSign(c.translate(0, -256))
	c.fillRect(concrete, -184, -10, 368, 14)
	c.fillRect(darken(binBlue, 0.55), -142, -194, 150, 184)
	c.fillRect(darken(tile, 0.3), -134, -186, 134, 176)
	c.fillRect(binBlue, 44, -194, 100, 184)
	c.fillRoundedRect(lighten(binBlue, 0.18), 58, -178, 72, 62, 4)
	c.fillCircle(white, 58, -96, 5)

	bowl := c.translate(-67, -12)
	porcelain := lighten(tile, 0.8)
	bowl.fillRoundedRect(darken(porcelain, 0.08), -36, -152, 72, 56, 7)
	bowl.fillRoundedRect(porcelain, -40, -157, 80, 11, 4)
	bowl.fillRoundedRect(porcelain, -27, -122, 54, 58, 22)
	bowl.fillPath(darken(porcelain, 0.08), "-42,-62 42,-62 Q42,-32 18,-24 25,0 -25,0 -18,-24 Q-42,-32 -42,-62")
	bowl.fillEllipse(porcelain, 0, -63, 44, 14)
	if isClean {
		bowl.fillEllipse(water, 0, -63, 29, 7)
		drawPlanter(c.translate(190, 12), magenta)
		return
	}
	bowl.fillEllipse(mud, 0, -63, 29, 7)
	for range 14 {
		stain := c.translate(pickNumber(random, -155, 155), -10).scale(pickNumber(random, 0.5, 1.2))
		stain.fillPath(withOpacity(mud, 0.35), "-14,0 Q-16,-40 -7,-44 Q-4,-84 4,-48 Q16,-44 14,0")
	}
	drawPuddle(c.translate(-30, 22).scale(0.85), blend(mud, marigold, 0.25))
	scatterLitter(c.translate(0, 26), random, 11, 380, 50)
	drawOdor(c.translate(-67, -112).scale(0.8), random)
}

func drawToiletSign(c canvas) {
	c.fillRoundedRect(white, -62, -40, 124, 76, 10)
	c.fillRoundedRect(binBlue, -57, -35, 114, 66, 7)
	c.fillRect(white, -1, -26, 2, 48)
	c.fillCircle(white, -27, -21, 6)
	c.fillPath(white, "-37,-12 -17,-12 -17,7 -21,7 -21,24 -33,24 -33,7 -37,7")
	c.fillCircle(white, 27, -21, 6)
	c.fillPath(white, "21,-12 33,-12 41,12 32,12 32,24 22,24 22,12 13,12")
}

func drawWaterMain(c canvas, random *rand.Rand, isClean bool) {
	pipe := darken(binBlue, 0.25)
	if isClean {
		c.fillEllipse(shadow, 0, 0, 200, 14)
	} else {
		pipe = blend(steel, terracotta, 0.35)
		drawPuddle(c.translate(0, 26).scale(1.3), water)
	}
	c.strokePath(darken(pipe, 0.25), 42, "-156,-22 -156,-62 Q-156,-96 -122,-96 122,-96 Q156,-96 156,-62 156,-22")
	c.strokePath(pipe, 28, "-159,-22 -159,-64 Q-159,-100 -122,-100 122,-100 Q153,-100 153,-62 153,-22")
	for _, x := range []float64{-156, 156} {
		c.fillRoundedRect(concrete, x-36, -20, 72, 24, 4)
	}
	c.fillRect(darken(pipe, 0.4), -104, -152, 12, 40)
	c.fillRoundedRect(darken(pipe, 0.4), -118, -124, 40, 56, 6)
	c.fillRoundedRect(vermilion, -134, -162, 72, 13, 6)
	if isClean {
		c.fillRoundedRect(lighten(steel, 0.6), -14, -124, 76, 56, 6)
		for _, p := range flattenPath("-2,-112 50,-112 -2,-80 50,-80") {
			c.fillCircle(darken(steel, 0.3), p.x, p.y, 4.5)
		}
		drawPlanter(c.translate(0, 14).scale(0.7), saffron)
		return
	}
	leak := c.translate(24, -114).rotate(pickNumber(random, -8, 8))
	leak.strokePath(ink, 4, "0,0 -7,12 5,20 -2,34")
	leak.fillPath(water, "-5,2 Q-40,-250 -150,-110 Q-120,-200 -60,-186 Q-20,-160 0,-90 Q30,-230 110,-170 Q176,-110 186,70 Q130,-200 60,-140 Q20,-100 6,2")
	for _, jet := range []string{"0,0 Q-10,-260 -84,-150", "0,0 Q40,-290 138,-80", "0,0 Q4,-120 8,-190", "0,0 Q60,-150 104,110"} {
		leak.strokePath(lighten(water, 0.6), 6, jet)
	}
	for range 30 {
		drop := leak.translate(pickNumber(random, -170, 190), pickNumber(random, -200, 20)).scale(pickNumber(random, 0.6, 1.2))
		drop.fillPath(lighten(water, 0.55), "0,-10 Q11,6 0,7 Q-11,6 0,-10")
	}
}

func drawDrain(c canvas, random *rand.Rand, isClean bool) {
	c.fillRoundedRect(darken(concrete, 0.12), -124, -192, 248, 136, 8)
	c.fillRoundedRect(lighten(concrete, 0.3), -134, -202, 268, 20, 5)
	c.fillCircle(lighten(concrete, 0.3), 0, -118, 58)
	c.fillCircle(ink, 0, -118, 45)
	for x := -30.0; x <= 30; x += 15 {
		c.fillRect(steel, x-2, -160+x*x/90, 4, 84-x*x/45)
	}
	c.fillPath(lighten(concrete, 0.3), "-124,-66 124,-66 186,56 -186,56")
	c.fillPath(ink, "-102,-56 102,-56 152,42 -152,42")
	if isClean {
		c.fillPath(darken(water, 0.3), "-50,-56 50,-56 84,42 -84,42")
	}
	for index := -5.0; index <= 5; index++ {
		c.strokeLine(steel, 8, point{index * 19.5, -54}, point{index * 29, 40})
	}
	c.strokePath(steel, 7, "-122,-10 122,-10")
	if isClean {
		drawPlanter(c.translate(-180, -44), marigold)
		drawPlanter(c.translate(180, -44), magenta)
		return
	}
	drawPuddle(c.translate(0, 48).scale(1.35), sewage)
	c.fillPath(sewage, "-42,-108 Q0,-122 42,-108 Q48,-50 96,-20 120,20 -110,20 -84,-22 Q-48,-50 -42,-108")
	for _, streak := range []string{"-20,-100 Q-22,-50 -46,-10", "4,-104 6,-24", "26,-98 Q30,-52 56,-16"} {
		c.strokePath(lighten(sewage, 0.3), 4, streak)
	}
	drawBag(c.translate(-116, -8).scale(0.8), random)
	drawBag(c.translate(126, 4).scale(0.7), random)
	scatterLitter(c.translate(0, 30), random, 26, 400, 90)
	drawOdor(c.translate(0, -206), random)
}

func drawBusStop(c canvas, random *rand.Rand, isClean bool) {
	roof := pickItem(random, accentColors)
	c.fillEllipse(shadow, 0, -14, 200, 18)
	c.fillRect(withOpacity(lighten(water, 0.7), 0.8), -156, -216, 312, 140)
	for _, x := range []float64{-162, 152} {
		c.fillRect(darken(steel, 0.5), x, -236, 10, 222)
		c.fillRect(darken(steel, 0.5), x*0.7, -66, 9, 50)
	}
	c.fillPath(darken(roof, 0.15), "-192,-226 Q-186,-264 -150,-264 150,-264 Q186,-264 192,-226")
	drawSignWord(c.translate(-66, -254).scale(1.4), random)
	drawSignWord(c.translate(10, -254).scale(1.4), random)
	for _, y := range []float64{-126, -106, -76} {
		c.fillRoundedRect(blend(wood, saffron, 0.4), -134, y, 268, 14, 4)
	}
	if isClean {
		drawBin(c.translate(196, 10).scale(0.5), binGreen, true)
		drawPlanter(c.translate(-196, 6), marigold)
		return
	}
	c.fillPath(darken(concrete, 0.25), "-190,22 Q-130,-20 -84,-62 Q-40,-96 6,-56 Q70,-30 150,24 Q0,40 -190,22")
	for range 24 {
		x := pickNumber(random, -150, 110)
		brick := c.translate(x, pickNumber(random, (x+40)*(x+40)/300-60, 26)).rotate(pickNumber(random, -40, 40))
		brick.fillRect(darken(terracotta, pickNumber(random, 0, 0.3)), -18, -8, 36, 16)
		brick.fillRect(lighten(terracotta, 0.25), -18, -8, 36, 4)
	}
	drawCarton(c.translate(84, -76))
	drawBag(c.translate(172, 22), random)
	scatterLitter(c.translate(0, 48), random, 14, 440, 56)
	drawCrow(c.translate(-110, -264))
}

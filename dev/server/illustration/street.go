package illustration

import (
	"image/color"
	"math/rand/v2"
)

// The street's origin is on the footpath, at the base of the subject. It extends
// beyond every viewpoint.
const (
	streetHalfWidth = 560.0
	facadeBaseY     = -100.0
	curbY           = 26.0
	shopHeight      = 128.0
	floorHeight     = 78.0
)

// drawStreet draws the same place for one random sequence; only the sky depends on isClean.
func drawStreet(c canvas, random *rand.Rand, isClean bool) {
	drawSky(c, random, isClean)
	for x := -streetHalfWidth - pickNumber(random, 0, 120); x < streetHalfWidth; {
		width := pickNumber(random, 150, 230)
		if random.IntN(4) == 0 {
			drawCompoundWall(c.translate(x, facadeBaseY), random, width)
		} else {
			drawBuilding(c.translate(x, facadeBaseY), random, width)
		}
		x += width
	}
	// A haze over the background makes the subject legible in a thumbnail.
	c.fillRect(withOpacity(rgb(0xFFF3DA), 0.3), -streetHalfWidth, -640, 2*streetHalfWidth, 640)
	drawGround(c, random)
	drawTree(c.translate(pickNumber(random, -360, -260), -72).scale(pickNumber(random, 0.85, 1.2)), random)
	drawUtilityPole(c.translate(pickNumber(random, 250, 330), -60))
	if random.IntN(2) == 0 {
		drawBunting(c.translate(0, pickNumber(random, -400, -330)).rotate(pickNumber(random, -5, 5)))
	}
	switch random.IntN(3) {
	case 0:
		drawRickshaw(c.translate(pickNumber(random, 340, 380), 104))
	case 1:
		drawFruitCart(c.translate(pickNumber(random, -345, -310), -6))
	default:
		drawPedestrian(c.translate(pickNumber(random, 255, 300), -18), pickItem(random, accentColors))
	}
}

func drawSky(c canvas, random *rand.Rand, isClean bool) {
	sky := pickItem(random, skyColors)
	if !isClean {
		sky = blend(sky, concrete, 0.45)
	}
	const bandCount, bandHeight = 40, 14
	for index := range bandCount {
		band := blend(sky, rgb(0xFFF3DA), float64(index)/bandCount)
		c.fillRect(band, -streetHalfWidth, float64(-640+index*bandHeight), 2*streetHalfWidth, bandHeight+2)
	}
	c.fillCircle(rgb(0xFFF1BF), pickNumber(random, -300, 300), pickNumber(random, -470, -400), 38)
	for range 4 {
		cloud := c.translate(pickNumber(random, -450, 450), pickNumber(random, -500, -380))
		cloud.fillPath(lighten(sky, 0.85), "-70,0 Q-74,-24 -44,-22 Q-34,-54 2,-36 Q30,-50 42,-20 Q74,-22 70,0")
	}
	skyline := blend(sky, rgb(0x8C86B0), 0.45)
	for x := -streetHalfWidth; x < streetHalfWidth; x += 70 {
		c.fillRect(skyline, x, pickNumber(random, -360, -270), 72, 280)
	}
	temple := c.translate(pickNumber(random, -350, 0), -300)
	temple.fillPath(skyline, "-46,40 -46,0 Q-40,-90 -12,-124 -18,-132 0,-146 18,-132 12,-124 Q40,-90 46,0 46,40")
	temple.fillPath(saffron, "0,-146 0,-176 28,-166 2,-157 2,-146")
	dome := c.translate(pickNumber(random, 80, 350), -335)
	dome.fillPath(skyline, "-44,70 -44,0 -34,0 Q-62,-46 -4,-78 0,-100 4,-78 Q62,-46 34,0 44,0 44,70")
}

func drawBuilding(c canvas, random *rand.Rand, width float64) {
	wall, accent := pickItem(random, wallColors), pickItem(random, accentColors)
	floorCount := random.IntN(3)
	height := shopHeight + float64(floorCount)*floorHeight + 16

	tank := c.translate(pickNumber(random, 30, width-30), -height)
	tank.fillPath(darken(steel, 0.75), "-19,0 -19,-32 -8,-41 -8,-45 8,-45 8,-41 19,-32 19,0")
	tank.fillRect(steel, -19, -26, 38, 3)
	c.fillRect(wall, 0, -height, width+1, height)
	c.fillRect(darken(wall, 0.14), width-9, -height, 10, height)
	c.fillRect(lighten(wall, 0.55), -4, -height-6, width+8, 10)

	hasArches, hasBalcony := random.IntN(2) == 0, random.IntN(2) == 0
	for floorIndex := range floorCount {
		floor := c.translate(0, -shopHeight-float64(floorIndex)*floorHeight)
		floor.fillRect(darken(wall, 0.14), 0, -4, width, 5)
		windowCount := int(width / 58)
		for index := range windowCount {
			drawWindow(floor.translate((width-9)*(float64(index)+0.5)/float64(windowCount), -22), wall, accent, hasArches)
		}
		if hasBalcony {
			drawBalcony(floor, random, width)
		}
	}
	drawShop(c, random, width, accent)
}

func drawWindow(c canvas, wall, accent color.NRGBA, hasArch bool) {
	if hasArch {
		c.fillPath(lighten(wall, 0.7), "-19,3 -19,-28 Q-18,-42 0,-51 Q18,-42 19,-28 19,3")
		c.fillPath(darken(accent, 0.55), "-14,0 -14,-27 Q-13,-38 0,-45 Q13,-38 14,-27 14,0")
	} else {
		c.fillRect(darken(accent, 0.25), -22, -40, 44, 40)
		c.fillRect(rgb(0x34435E), -13, -40, 26, 40)
		c.fillRect(lighten(wall, 0.7), -25, -46, 50, 6)
	}
	c.fillRect(lighten(wall, 0.7), -1, -42, 2, 42)
}

func drawBalcony(c canvas, random *rand.Rand, width float64) {
	c.fillRect(white, 8, -6, width-24, 6)
	c.fillRect(white, 8, -30, width-24, 3)
	for x := 9.0; x < width-17; x += 10 {
		c.fillRect(white, x, -28, 2.5, 24)
	}
	for range 2 {
		c.fillRect(pickItem(random, accentColors), pickNumber(random, 14, width-50), -31, 24, pickNumber(random, 22, 40))
	}
}

func drawShop(c canvas, random *rand.Rand, width float64, accent color.NRGBA) {
	opening := width - 40
	c = c.translate(16, 0)
	if random.IntN(2) == 0 {
		shutter := blend(steel, accent, 0.25)
		c.fillRect(shutter, 0, -92, opening, 92)
		for y := -88.0; y < 0; y += 8 {
			c.fillRect(darken(shutter, 0.2), 0, y, opening, 2)
		}
	} else {
		c.fillRect(rgb(0x45374A), 0, -92, opening, 92)
		for x := 8.0; x < opening-16; x += 17 {
			c.fillRoundedRect(lighten(pickItem(random, accentColors), 0.2), x, -54, 12, 20, 3)
		}
		c.fillRect(wood, 0, -34, opening, 34)
		stripeWidth := (opening + 12) / 9
		for index := range 9 {
			stripe := []color.NRGBA{accent, white}[index%2]
			c.fillRoundedRect(stripe, float64(index)*stripeWidth-6, -100, stripeWidth, 36, stripeWidth/2.2)
		}
	}
	c.fillRoundedRect(darken(accent, 0.12), -6, -122, opening+12, 31, 3)
	for x := 14.0; x < opening-46; x += 54 {
		drawSignWord(c.translate(x, -113), random)
	}
}

// drawSignWord suggests Devanagari lettering: strokes that hang from a headline.
func drawSignWord(c canvas, random *rand.Rand) {
	strokes := []string{"10,14 10,0 10,7 Q0,12 1,4", "10,0 10,14 10,8 2,8 3,0", "7,0 7,4 Q-2,8 8,14", "9,14 9,0 Q4,-7 0,-3"}
	if c.isMirrored() {
		c = c.translate(41, 0).mirror()
	}
	c.fillRect(white, -2, -1, 45, 2.2)
	for index := range 3 {
		c.translate(float64(index)*14, 0).strokePath(white, 2.2, pickItem(random, strokes))
	}
}

func drawCompoundWall(c canvas, random *rand.Rand, width float64) {
	drawFoliage(c.translate(width/2, -125).scale(width/240), random)
	wall := lighten(pickItem(random, wallColors), 0.3)
	c.fillRect(wall, 0, -92, width+1, 92)
	c.fillRect(terracotta, 0, -100, width+1, 10)
	c.fillRect(terracotta, 0, -20, width+1, 20)
	for x := 12.0; x < width-24; x += 24 {
		c.translate(x, -56).fillPath(white, "0,0 10,-13 20,0 10,13")
	}
}

func drawGround(c canvas, random *rand.Rand) {
	paving := pickItem(random, pavingColors)
	c.fillRect(paving, -streetHalfWidth, facadeBaseY, 2*streetHalfWidth, curbY-facadeBaseY)
	joint := darken(paving, 0.09)
	for _, y := range []float64{-76, -48, -14} {
		c.fillRect(joint, -streetHalfWidth, y, 2*streetHalfWidth, 1.6)
	}
	for x := -streetHalfWidth; x < streetHalfWidth; x += 56 {
		c.strokeLine(joint, 1.6, point{x, facadeBaseY + 1}, point{x * 1.4, curbY})
	}
	c.fillRect(shadow, -streetHalfWidth, facadeBaseY, 2*streetHalfWidth, 7)

	c.fillRect(rgb(0x565B6B), -streetHalfWidth, curbY, 2*streetHalfWidth, 220)
	curbColors := []color.NRGBA{pickItem(random, []color.NRGBA{marigold, white}), darken(steel, 0.8)}
	for index := range 16 {
		c.fillRect(curbColors[index%2], float64(index)*70-streetHalfWidth, curbY, 70.5, 22)
	}
	c.fillRect(withOpacity(white, 0.25), -streetHalfWidth, curbY, 2*streetHalfWidth, 7)
	c.fillRect(shadow, -streetHalfWidth, curbY+22, 2*streetHalfWidth, 7)
	for x := -streetHalfWidth; x < streetHalfWidth; x += 190 {
		c.fillRect(concrete, x, 116, 100, 7)
	}
}

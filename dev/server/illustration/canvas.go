package illustration

import (
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"math"
	"strconv"
	"strings"

	"golang.org/x/image/vector"
)

const (
	curveSegmentCount = 12
	minSnappedSide    = 14
)

type point struct{ x, y float64 }

// canvas draws in a local coordinate system. It is a value: a transform returns
// a copy that draws on the same image.
type canvas struct {
	image      *image.RGBA
	rasterizer *vector.Rasterizer
	// The transform maps (x, y) to origin + x*xAxis + y*yAxis.
	origin, xAxis, yAxis point
}

func newCanvas(width, height int) canvas {
	return canvas{
		image:      image.NewRGBA(image.Rect(0, 0, width, height)),
		rasterizer: &vector.Rasterizer{},
		xAxis:      point{1, 0},
		yAxis:      point{0, 1},
	}
}

func (c canvas) project(p point) point {
	return point{
		c.origin.x + p.x*c.xAxis.x + p.y*c.yAxis.x,
		c.origin.y + p.x*c.xAxis.y + p.y*c.yAxis.y,
	}
}

func (c canvas) translate(x, y float64) canvas {
	c.origin = c.project(point{x, y})
	return c
}

func (c canvas) scale(factor float64) canvas {
	c.xAxis = point{c.xAxis.x * factor, c.xAxis.y * factor}
	c.yAxis = point{c.yAxis.x * factor, c.yAxis.y * factor}
	return c
}

func (c canvas) mirror() canvas {
	c.xAxis = point{-c.xAxis.x, -c.xAxis.y}
	return c
}

func (c canvas) isMirrored() bool {
	return c.xAxis.x*c.yAxis.y < c.xAxis.y*c.yAxis.x
}

func (c canvas) rotate(degrees float64) canvas {
	sin, cos := math.Sincos(degrees * math.Pi / 180)
	c.xAxis, c.yAxis =
		point{c.xAxis.x*cos + c.yAxis.x*sin, c.xAxis.y*cos + c.yAxis.y*sin},
		point{c.yAxis.x*cos - c.xAxis.x*sin, c.yAxis.y*cos - c.xAxis.y*sin}
	return c
}

// fillPolygon rasterizes only the polygon's bounding box, since a scene has about
// a thousand small shapes.
func (c canvas) fillPolygon(fill color.NRGBA, points ...point) {
	projected := make([]point, len(points))
	var bounds image.Rectangle
	for index, p := range points {
		projected[index] = c.project(p)
		x, y := int(math.Floor(projected[index].x)), int(math.Floor(projected[index].y))
		bounds = bounds.Union(image.Rect(x, y, x+1, y+1))
	}
	bounds = bounds.Intersect(c.image.Bounds())
	if bounds.Empty() {
		return
	}
	c.rasterizer.Reset(bounds.Dx(), bounds.Dy())
	for index, p := range projected {
		x, y := float32(p.x)-float32(bounds.Min.X), float32(p.y)-float32(bounds.Min.Y)
		if index == 0 {
			c.rasterizer.MoveTo(x, y)
		} else {
			c.rasterizer.LineTo(x, y)
		}
	}
	c.rasterizer.ClosePath()
	c.rasterizer.Draw(c.image, bounds, image.NewUniform(fill), image.Point{})
}

func (c canvas) fillRect(fill color.NRGBA, x, y, width, height float64) {
	// A large upright rectangle needs no anti-aliasing, and rasterizing it would dominate the time.
	if c.xAxis.y == 0 && min(width, height) >= minSnappedSide {
		from, to := c.project(point{x, y}), c.project(point{x + width, y + height})
		bounds := image.Rect(int(math.Round(from.x)), int(math.Round(from.y)), int(math.Round(to.x)), int(math.Round(to.y)))
		draw.Draw(c.image, bounds, image.NewUniform(fill), image.Point{}, draw.Over)
		return
	}
	c.fillPolygon(fill, point{x, y}, point{x + width, y}, point{x + width, y + height}, point{x, y + height})
}

func (c canvas) fillRoundedRect(fill color.NRGBA, x, y, width, height, radius float64) {
	left, right, top, bottom := x+radius, x+width-radius, y+radius, y+height-radius
	var points []point
	for index, center := range []point{{right, bottom}, {left, bottom}, {left, top}, {right, top}} {
		points = append(points, buildArc(center, radius, radius, float64(index)/4, 0.25)...)
	}
	c.fillPolygon(fill, points...)
}

func (c canvas) fillEllipse(fill color.NRGBA, x, y, radiusX, radiusY float64) {
	c.fillPolygon(fill, buildArc(point{x, y}, radiusX, radiusY, 0, 1)...)
}

func (c canvas) fillCircle(fill color.NRGBA, x, y, radius float64) {
	c.fillEllipse(fill, x, y, radius, radius)
}

func (c canvas) fillPath(fill color.NRGBA, path string) {
	c.fillPolygon(fill, flattenPath(path)...)
}

func (c canvas) strokePath(stroke color.NRGBA, width float64, path string) {
	c.strokeLine(stroke, width, flattenPath(path)...)
}

// strokeLine draws a polyline with round caps and joins.
func (c canvas) strokeLine(stroke color.NRGBA, width float64, points ...point) {
	for index, end := range points[1:] {
		start := points[index]
		turns := math.Atan2(end.y-start.y, end.x-start.x) / (2 * math.Pi)
		startCap := buildArc(start, width/2, width/2, turns+0.25, 0.5)
		endCap := buildArc(end, width/2, width/2, turns-0.25, 0.5)
		c.fillPolygon(stroke, append(startCap, endCap...)...)
	}
}

// buildArc measures angles in turns: a sweep of 1 is the whole ellipse.
func buildArc(center point, radiusX, radiusY, start, sweep float64) []point {
	segmentCount := int(sweep * (16 + math.Min(max(radiusX, radiusY), 56)))
	points := make([]point, segmentCount+1)
	for index := range points {
		sin, cos := math.Sincos(2 * math.Pi * (start + sweep*float64(index)/float64(segmentCount)))
		points[index] = point{center.x + radiusX*cos, center.y + radiusY*sin}
	}
	return points
}

// flattenPath converts space-separated "x,y" vertices to a polyline. A vertex
// with the prefix "Q" is the control point of a quadratic curve to the next one.
func flattenPath(path string) []point {
	var points []point
	tokens := strings.Fields(path)
	for index := 0; index < len(tokens); index++ {
		vertex, isControl := strings.CutPrefix(tokens[index], "Q")
		if !isControl {
			points = append(points, mustParsePoint(vertex))
			continue
		}
		index++
		start, control, end := points[len(points)-1], mustParsePoint(vertex), mustParsePoint(tokens[index])
		for step := 1; step <= curveSegmentCount; step++ {
			t := float64(step) / curveSegmentCount
			points = append(points, interpolate(interpolate(start, control, t), interpolate(control, end, t), t))
		}
	}
	return points
}

func mustParsePoint(vertex string) point {
	xText, yText, _ := strings.Cut(vertex, ",")
	x, xErr := strconv.ParseFloat(xText, 64)
	y, yErr := strconv.ParseFloat(yText, 64)
	if xErr != nil || yErr != nil {
		panic(fmt.Sprintf("path vertex %q is not an x,y pair", vertex))
	}
	return point{x, y}
}

func interpolate(from, to point, t float64) point {
	return point{from.x + (to.x-from.x)*t, from.y + (to.y-from.y)*t}
}

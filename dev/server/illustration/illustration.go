// Package illustration draws the street scenes that replace photographs in the
// demo data and in the preview's fake camera.
package illustration

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"maps"
	"math/rand/v2"
	"slices"
)

// The size of every illustration, in pixels.
const (
	Width  = 960
	Height = 720
)

const jpegQuality = 82

// Scene identifies one illustration. Scenes with the same Seed show the same place.
type Scene struct {
	// Category is a report category. If it is empty, Seed selects one.
	Category string
	// IsClean selects the scene after the work is done.
	IsClean bool
	Seed    uint64
}

// Draw renders scene. The result depends on nothing else.
func Draw(scene Scene) (*image.RGBA, error) {
	categories := slices.Sorted(maps.Keys(subjectsByCategory))
	if scene.Category == "" {
		scene.Category = categories[scene.Seed%uint64(len(categories))]
	}
	drawSubject, isKnown := subjectsByCategory[scene.Category]
	if !isKnown {
		return nil, fmt.Errorf("category %q is not one of %v", scene.Category, categories)
	}

	random := rand.New(rand.NewPCG(scene.Seed, uint64(slices.Index(categories, scene.Category))))
	c := applyViewpoint(newCanvas(Width, Height), random, scene.IsClean)
	drawStreet(c, random, scene.IsClean)
	drawSubject(c, random, scene.IsClean)
	if scene.IsClean {
		drawSparkles(c, random)
	}
	return c.image, nil
}

// EncodeJPEG renders scene as a JPEG file.
func EncodeJPEG(scene Scene) ([]byte, error) {
	picture, err := Draw(scene)
	if err != nil {
		return nil, err
	}
	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, picture, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode scene %+v: %w", scene, err)
	}
	return buffer.Bytes(), nil
}

// applyViewpoint keeps the subject inside a centered square or 2:1 crop. The clean
// scene is framed slightly differently, as a second photograph would be.
func applyViewpoint(c canvas, random *rand.Rand, isClean bool) canvas {
	c = c.translate(Width/2+pickNumber(random, -60, 60), pickNumber(random, 530, 570)).scale(pickNumber(random, 1.15, 1.5))
	if random.IntN(2) == 0 {
		c = c.mirror()
	}
	if isClean {
		return c.translate(14, 4).scale(1.04)
	}
	return c
}

package portrait

// Hairstyle selects the outline of the hair.
type Hairstyle int

// Hairstyles.
const (
	LongHair Hairstyle = iota
	BobHair
	BunHair
	Pigtails
	ShortHair
	SideParting
	RecedingHair
	Turban
)

// hairShape holds the paths that are painted behind the body and in front of the face.
type hairShape struct {
	back, front []path
}

var (
	sweptFringe = path{
		-54, 142, -62, 84, -34, 60, 0, 60, 36, 60, 62, 84, 54, 142,
		46, 126, 30, 118, 16, 94, 0, 116, -36, 118, -54, 142,
	}
	centreParting = path{0, 58, 38, 58, 62, 86, 53, 142, 46, 116, 14, 112, 0, 88}.completeSymmetric()
	pigtail       = path{44, 96, 84, 84, 98, 140, 88, 186, 84, 200, 72, 206, 66, 210, 70, 180, 48, 150, 44, 96}
	temple        = path{30, 80, 54, 84, 62, 110, 52, 146, 46, 136, 44, 122, 43, 112, 42, 98, 38, 88, 30, 80}
)

var hairShapes = map[Hairstyle]hairShape{
	LongHair: {
		back:  []path{path{0, 46, 50, 46, 72, 84, 72, 136, 72, 176, 84, 204, 78, 240, 60, 256, 30, 256, 0, 256}.completeSymmetric()},
		front: []path{sweptFringe},
	},
	BobHair: {
		back:  []path{path{0, 48, 52, 48, 72, 90, 73, 146, 74, 180, 68, 204, 46, 206, 30, 206, 14, 206, 0, 206}.completeSymmetric()},
		front: []path{sweptFringe.mirror()},
	},
	BunHair: {
		back:  []path{newEllipse(0, 50, 27, 24), newEllipse(0, 118, 60, 63)},
		front: []path{centreParting},
	},
	Pigtails: {
		back:  []path{pigtail, pigtail.mirror(), newEllipse(0, 118, 61, 63)},
		front: []path{centreParting},
	},
	ShortHair: {
		front: []path{path{
			0, 54, 42, 54, 66, 80, 52, 144, 46, 134, 45, 116, 40, 102, 28, 96, 14, 100, 0, 100,
		}.completeSymmetric()},
	},
	SideParting: {
		front: []path{{
			-52, 144, -64, 104, -58, 76, -38, 70, -26, 44, 30, 44, 50, 70, 64, 88, 58, 118, 52, 144,
			46, 132, 45, 116, 41, 103, 16, 110, -16, 104, -32, 92, -44, 104, -45, 128, -52, 144,
		}},
	},
	RecedingHair: {
		front: []path{temple, temple.mirror()},
	},
	Turban: {
		front: []path{path{0, 34, 40, 40, 72, 70, 68, 110, 66, 130, 60, 146, 52, 154, 46, 124, 22, 108, 0, 92}.completeSymmetric()},
	},
}

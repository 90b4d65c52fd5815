package seed

type categoryTexts struct {
	descriptions   []string
	completionNote string
}

var textsByCategory = map[string]categoryTexts{
	"garbage_pile": {[]string{
		"Garbage has been lying at the corner for three days and is spreading onto the road.",
		"Market waste is dumped here every night. The smell reaches the school.",
		"गली के मोड़ पर कचरे का ढेर लगा है। तीन दिन से गाड़ी नहीं आई।",
		"Dogs have torn the bags open and the footpath is blocked.",
	}, "Cleared, swept and sprinkled with lime."},
	"overflowing_bin": {[]string{
		"Both bins are full and people are leaving bags beside them.",
		"The bin outside the shops has not been emptied since the weekend.",
		"कूड़ेदान भर गया है और कचरा बाहर गिर रहा है।",
	}, "Both bins emptied and washed."},
	"dirty_toilet": {[]string{
		"No water in the taps and the floor has not been washed.",
		"The toilet is blocked and dirty water is coming out of the door.",
		"शौचालय बहुत गंदा है, इस्तेमाल करना मुश्किल है।",
	}, "Washed and disinfected. Water is running again."},
	"water_leak": {[]string{
		"The main pipe has burst and clean water is running down the street.",
		"Water has been leaking from the valve since morning.",
		"पाइप फट गया है, सुबह से पानी बह रहा है।",
	}, "Pipe clamped and checked under pressure."},
	"blocked_drain": {[]string{
		"The drain is choked with plastic and sewage is flowing onto the road.",
		"Water is standing outside our homes and there are a lot of mosquitoes.",
		"नाली जाम है और गंदा पानी सड़क पर आ रहा है।",
	}, "Silt and plastic removed. The drain is flowing."},
	"other": {[]string{
		"Building rubble has been dumped at the bus stop.",
		"बस स्टॉप पर मलबा पड़ा है, बैठने की जगह नहीं है।",
	}, "Rubble taken away by tractor."},
}

// A category appears once per share of the reports.
var categoryShares = []string{
	"garbage_pile", "garbage_pile", "garbage_pile", "garbage_pile", "overflowing_bin", "overflowing_bin",
	"overflowing_bin", "blocked_drain", "blocked_drain", "dirty_toilet", "dirty_toilet", "water_leak", "other",
}

var rejectReasons = []string{
	"This is on private land. The owner has been given a notice.",
	"The crew visited and found the place already clean.",
	"This belongs to the railway, and we have passed it on.",
}

var blockNotesByReason = map[string]string{
	"no_access":          "Parked trucks are blocking the lane.",
	"needs_equipment":    "This needs the suction machine.",
	"needs_more_workers": "Too much for one person. Please send two more.",
	"unsafe":             "A live wire is hanging over the spot.",
}

// commentsByStars is indexed by the number of stars minus one.
var commentsByStars = [5][]string{
	{"Could not use it. Needs cleaning right away.", "बहुत गंदगी है, बदबू आ रही है।"},
	{"The floor is wet and muddy.", "No water this morning.", "सफ़ाई की ज़रूरत है।"},
	{"Usable, but the bin is full.", "Fine in the morning, dirty by evening.", "ठीक-ठाक है।"},
	{"Clean, and the light works.", "Easy to reach with a wheelchair.", "साफ़ था और पानी भी था।"},
	{"Very clean, and the attendant was helpful.", "Much better than last month.", "बहुत साफ़-सुथरा है, धन्यवाद।"},
}

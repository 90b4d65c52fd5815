package open311

import (
	"net/http"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
)

// services has one entry per report category, whose name is the service code.
var services = []service{
	newService(api.ReportCategoryGarbagePile, "Garbage pile", "Waste dumped in a street or an open space.", "garbage,litter,dumping"),
	newService(api.ReportCategoryOverflowingBin, "Overflowing bin", "A public bin that is full or spilling.", "bin,dustbin,container"),
	newService(api.ReportCategoryDirtyToilet, "Dirty toilet", "A public toilet or urinal that needs cleaning.", "toilet,urinal"),
	newService(api.ReportCategoryWaterLeak, "Water leak", "A leaking pipe, tap or water point.", "water,leak,pipe"),
	newService(api.ReportCategoryBlockedDrain, "Blocked drain", "A drain that is blocked or overflowing.", "drain,sewage,flooding"),
	newService(api.ReportCategoryOther, "Other", "Any other cleanliness or public facility problem.", "other"),
}

func newService(category api.ReportCategory, name, description, keywords string) service {
	return service{
		Code: string(category), Name: name, Description: description, Type: "realtime", Keywords: keywords, Group: "Sanitation",
	}
}

func findService(code string) (service, error) {
	for _, candidate := range services {
		if candidate.Code == code {
			return candidate, nil
		}
	}
	return service{}, apperror.NotFound("service_code", code)
}

func listServices(*http.Request) (int, any, error) {
	return http.StatusOK, newList("services", services...), nil
}

func getServiceDefinition(request *http.Request) (int, any, error) {
	found, err := findService(getPathID(request))
	return http.StatusOK, serviceDefinition{Code: found.Code, Attributes: []string{}}, err
}

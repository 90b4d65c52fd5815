module saaf.app/server/dev

go 1.26.0

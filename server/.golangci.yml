version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable: [bodyclose, errorlint, gocritic, nilerr, revive, testifylint, unconvert, usestdlibvars]
  exclusions:
    presets: [comments, std-error-handling]
    rules:
      # Package app embeds every feature's handler, so the type names carry the feature: band.BandHandler.
      - {linters: [revive], text: stutters}
formatters:
  enable: [gofmt]

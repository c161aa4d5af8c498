// Package inputtest sends inputs generated from openapi.yaml to every operation and socket event.
//
// Each endpoint gets an example that the server accepts, so that an input with one changed field reaches
// the handler. A new endpoint is covered without changes here, unless its example needs an entry in
// exampleValues or creatorsByField.
package inputtest

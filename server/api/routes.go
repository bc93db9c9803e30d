// Package api holds the OpenAPI contract and the types and Gin interface generated from it.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

import (
	_ "embed"
	"fmt"
	"strings"

	"go.yaml.in/yaml/v3"
)

//go:embed openapi.yaml
var contract []byte

// Access is the value of an operation's x-access extension.
type Access string

// The values of Access.
const (
	AccessPublic Access = "public"
	AccessUser   Access = "user"
	AccessAdmin  Access = "admin"
)

// LoadRouteAccess returns the access level of each route, keyed by method and Gin path, such as "PUT /tasks/:id".
func LoadRouteAccess() (map[string]Access, error) {
	var document struct {
		Paths map[string]map[string]struct {
			Access Access `yaml:"x-access"`
		}
	}
	if err := yaml.Unmarshal(contract, &document); err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}

	toGinPath := strings.NewReplacer("{", ":", "}", "")
	accessByRoute := map[string]Access{}
	for path, operations := range document.Paths {
		for method, operation := range operations {
			accessByRoute[strings.ToUpper(method)+" "+toGinPath.Replace(path)] = operation.Access
		}
	}
	return accessByRoute, nil
}

package apitest_test

import (
	"testing"

	"kakra/server/internal/apitest"
)

func TestMain(m *testing.M) {
	apitest.Run(m)
}

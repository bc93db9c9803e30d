package spreadsheet

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRead_NumbersCSVRowsAsASpreadsheetShowsThem(t *testing.T) {
	expected := []Row{{Number: 1, Cells: []string{"a", "two\nlines"}}, {Number: 4, Cells: []string{"b", "c"}}}
	sheets, err := Read([]byte("a;\"two\r\nlines\"\r\n\r\n;\r\nb;c\r\n"))
	require.NoError(t, err)

	var actual []Row
	for row, err := range sheets[0].Rows {
		require.NoError(t, err)
		actual = append(actual, row)
	}

	assert.Equal(t, expected, actual)
}

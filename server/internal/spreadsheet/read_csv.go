package spreadsheet

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

var (
	separators         = []rune{',', ';', '\t', '|'}
	lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readCSV(content []byte) ([]Sheet, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	if err != nil {
		return nil, fmt.Errorf("decode CSV: %w", err)
	}
	text := lineEndingReplacer.Replace(string(decoded))
	if offset := strings.IndexFunc(text, isUndecoded); offset >= 0 {
		return nil, newUnreadableError(fmt.Sprintf(
			`Line %d has characters that are not UTF-8 text. Save the file as "CSV UTF-8" or as .xlsx.`,
			strings.Count(text[:offset], "\n")+1))
	}
	separator := findSeparator(text)
	lineNumber := 0
	for line := range strings.Lines(text) {
		if lineNumber++; strings.Count(line, string(separator)) >= maxColumnCount {
			return nil, newTooWideError(lineNumber)
		}
	}
	return []Sheet{{IsCSV: true, Rows: iterateRecords(text, separator)}}, nil
}

// NUL is valid UTF-8, but occurs only in binary files and in UTF-16 without a byte order mark.
func isUndecoded(character rune) bool {
	return character == utf8.RuneError || character == 0
}

func findSeparator(text string) rune {
	return slices.MaxFunc(separators, func(left, right rune) int {
		return strings.Count(text, string(left)) - strings.Count(text, string(right))
	})
}

func iterateRecords(text string, separator rune) iter.Seq2[Row, error] {
	return func(yield func(Row, error) bool) {
		// LazyQuotes stays off: with it, one unclosed quote silently absorbs all following rows.
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma = separator
		reader.FieldsPerRecord = -1
		reader.TrimLeadingSpace = separator != '\t'

		quotedLineBreakCount := 0
		for {
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				return
			}
			if err != nil {
				yield(Row{}, describeParseError(err))
				return
			}
			line, _ := reader.FieldPos(0)
			if hasValue(cells) && !yield(Row{Number: line - quotedLineBreakCount, Cells: cells}, nil) {
				return
			}
			for _, cell := range cells {
				quotedLineBreakCount += strings.Count(cell, "\n")
			}
		}
	}
}

func describeParseError(err error) error {
	parseError, isParseError := errors.AsType[*csv.ParseError](err)
	if !isParseError {
		return fmt.Errorf("read CSV record: %w", err)
	}
	return newUnreadableError(fmt.Sprintf(
		`Line %d has a quotation mark (") without its pair. Remove it, or save the file as .xlsx.`,
		parseError.StartLine))
}

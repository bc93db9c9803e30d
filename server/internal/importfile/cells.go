package importfile

import (
	"fmt"
	"regexp"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

var (
	// Excel's plain CSV format writes ? for each letter that Windows-1252 lacks, such as Ɛ and Ɔ.
	lostLetterPattern       = regexp.MustCompile(`\?\pL|\pL\?`)
	spreadsheetErrorPattern = regexp.MustCompile(`^#(?:N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|#{2,})$`)
)

func (p *rowParser) getText(column column) string {
	indexes := p.header.indexes[column]
	if len(indexes) == 0 || indexes[0] >= len(p.source.Cells) {
		return ""
	}
	return cleanText(p.source.Cells[indexes[0]])
}

func (p *rowParser) addProblem(column column, code, message string) {
	title := p.header.getTitle(p.header.indexes[column][0])
	p.problems = append(p.problems, Problem{Row: p.source.Number, Column: title, Code: code, Message: message})
}

func (p *rowParser) reject(column column, message string) {
	p.addProblem(column, CodeInvalidValue, message)
}

func (p *rowParser) requireValue(column column) {
	if p.getText(column) == "" {
		p.addProblem(column, CodeMissingValue, fmt.Sprintf("%s is empty. Fill it in.", column))
	}
}

func (p *rowParser) readText(column column, maxLength int) string {
	text := p.getText(column)
	switch {
	case utf8.RuneCountInString(text) > maxLength:
		p.reject(column, fmt.Sprintf("%s is over %d characters. Shorten it.", quote(text), maxLength))
	case spreadsheetErrorPattern.MatchString(text):
		p.reject(column, quote(text)+" is a spreadsheet error. Type the value in its place.")
	case shortenedNumberPattern.MatchString(text):
		p.reject(column, quote(text)+" "+errShortenedNumber.Error())
	}
	return text
}

func (p *rowParser) readName(column column) string {
	p.requireValue(column)
	name := p.readText(column, maxNameLength)
	if p.header.sheet.IsCSV && lostLetterPattern.MatchString(name) {
		p.reject(column, quote(name)+` has ? in place of a letter. Type it again and save as "CSV UTF-8" or .xlsx.`)
	}
	return name
}

func readRequired[T any](parser *rowParser, column column, parse func(string) (T, error)) T {
	parser.requireValue(column)
	return readOptional(parser, column, parse)
}

// readOptional returns the zero value for an empty cell.
func readOptional[T any](parser *rowParser, column column, parse func(string) (T, error)) T {
	var value T
	text := parser.getText(column)
	if text == "" {
		return value
	}
	value, err := parse(norm.NFKC.String(text))
	if err != nil {
		parser.reject(column, quote(text)+" "+err.Error())
	}
	return value
}

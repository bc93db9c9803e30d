package document

const tableHeaderHeight = 6.4

type tableColumn struct {
	title string
	// share is the column's fraction of the table's width.
	share     float64
	alignment alignment
}

// table draws rows of one line each.
type table struct {
	left, width float64
	rowHeight   float64
	columns     []tableColumn
}

func (t table) drawHeader(c *canvas, top float64) {
	c.drawBox(t.left, top, t.width, tableHeaderHeight, 1.2, tintColor)
	titles := make([]paragraph, len(t.columns))
	for index, column := range t.columns {
		titles[index] = paragraph{column.title, labelStyle}
	}
	t.drawCells(c, top, tableHeaderHeight, titles)
}

func (t table) drawRow(c *canvas, top float64, cells []paragraph) {
	t.drawCells(c, top, t.rowHeight, cells)
	c.drawRule(t.left, top+t.rowHeight, t.width, borderColor)
}

func (t table) drawCells(c *canvas, top, height float64, cells []paragraph) {
	const minCellGap = 1.0
	left := t.left + cellPadding
	innerWidth := t.width - 2*cellPadding + minCellGap
	for index, column := range t.columns {
		style := cells[index].style.withAlignment(column.alignment)
		width := column.share * innerWidth
		c.drawLine(left, top+(height-style.lineHeight)/2, width-minCellGap, cells[index].text, style)
		left += width
	}
}

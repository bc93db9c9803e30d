package document

import (
	"strconv"

	"kakra/server/internal/domain"
)

const (
	scheduleRowHeight = 4.6
	scheduleGap       = 3.0
)

var scheduleColumns = []tableColumn{
	{title: "No.", share: 0.18, alignment: alignLeft},
	{title: "Due date", share: 0.49, alignment: alignLeft},
	{title: "GHS", share: 0.33, alignment: alignRight},
}

// addSchedule lists the instalments in tables side by side, read from top to bottom and then across.
func (c *canvas) addSchedule(schedule domain.Schedule) {
	tableCount := getScheduleTableCount(schedule)
	width := getColumnWidth(tableCount, scheduleGap)
	c.addGap(cellPadding)

	for index := 0; index < schedule.InstalmentCount; {
		c.reserveHeight(tableHeaderHeight + scheduleRowHeight)
		fittingRowCount := int((contentBottom - c.top - tableHeaderHeight) / scheduleRowHeight)
		neededRowCount := (schedule.InstalmentCount - index + tableCount - 1) / tableCount
		rowCount := max(min(fittingRowCount, neededRowCount), 1)

		for left := margin; left < margin+contentWidth && index < schedule.InstalmentCount; left += width + scheduleGap {
			endIndex := min(index+rowCount, schedule.InstalmentCount)
			c.drawInstalments(table{left: left, width: width, rowHeight: scheduleRowHeight, columns: scheduleColumns},
				schedule, index, endIndex)
			index = endIndex
		}
		c.addGap(tableHeaderHeight + float64(rowCount)*scheduleRowHeight)
	}
}

func (c *canvas) drawInstalments(table table, schedule domain.Schedule, startIndex, endIndex int) {
	table.drawHeader(c, c.top)
	for index := startIndex; index < endIndex; index++ {
		table.drawRow(c, c.top+tableHeaderHeight+float64(index-startIndex)*table.rowHeight, []paragraph{
			{strconv.Itoa(index + 1), cellStyle.withColor(secondaryColor)},
			{schedule.DueDate(index).Format(), cellStyle},
			{domain.FormatAmount(schedule.AmountDue(index)), cellStyle.withColor(headingColor)},
		})
	}
}

func getScheduleTableCount(schedule domain.Schedule) int {
	// A longer amount does not fit in a quarter of the page.
	const maxNarrowPesewas = 99_999
	switch {
	case schedule.InstalmentCount <= 3:
		return 1
	case schedule.InstalmentCount <= 12:
		return 2
	case schedule.InstalmentCount <= 36 || schedule.InstalmentPesewas > maxNarrowPesewas:
		return 3
	default:
		return 4
	}
}

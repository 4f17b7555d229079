package statement

import (
	"cmp"
	"fmt"
	"strings"

	"codeberg.org/go-pdf/fpdf"

	"florin/server/internal/ledger"
	"florin/server/internal/money"
)

const (
	dateWidth        = 21.0
	amountWidth      = 27.0
	feeWidth         = 19.0
	descriptionLeft  = pageMargin + dateWidth
	descriptionWidth = contentWidth - dateWidth - 2*amountWidth - feeWidth
	amountLeft       = descriptionLeft + descriptionWidth
	feeLeft          = amountLeft + amountWidth
	balanceLeft      = feeLeft + feeWidth
	rowPadding       = 1.8
	rowDateLayout    = "02/01/2006"
)

// tableRow is one row of the statement's table, as text.
type tableRow struct {
	date, title, detail, amount, fee, balance string
	amountStyle, balanceStyle                 textStyle
}

// RenderPDF returns the statement as an A4 document in the holder's language.
func RenderPDF(statement *Statement) ([]byte, error) {
	wording := getTexts(statement.Language)
	period := fmt.Sprintf(wording.periodFormat, wording.formatDate(statement.MonthStart), wording.formatDate(statement.getLastDay()))
	d, err := newDocument(statement.Header, wording.statementTitle, period)
	if err != nil {
		return nil, err
	}
	closingLabel, notice := wording.closingBalance, wording.postingNotice
	if !statement.IsFinal {
		closingLabel, notice = wording.balanceToDate, wording.interimNotice+" "+notice
	}

	y := max(d.drawHolder(contentTop, 85), d.drawAccount(contentTop)) + 7
	y = d.drawSummary(y, statement, closingLabel) + 8
	y = d.drawTableHead(y)
	y = d.drawRow(y, tableRow{
		date: statement.MonthStart.Format(rowDateLayout), title: wording.openingBalance,
		balance: d.formatMoney(statement.OpeningBalanceMinor), amountStyle: styleBody, balanceStyle: styleStrong,
	})
	for _, line := range statement.Lines {
		y = d.drawRow(y, d.buildLineRow(line))
	}
	if len(statement.Lines) == 0 {
		y = d.drawRow(y, tableRow{detail: wording.noLines, amountStyle: styleBody, balanceStyle: styleBody})
	}
	y = d.drawRow(y, tableRow{
		date: statement.getLastDay().Format(rowDateLayout), title: closingLabel,
		balance: d.formatMoney(statement.ClosingBalanceMinor), amountStyle: styleBody, balanceStyle: styleStrong,
	})
	d.drawNotice(y+4, notice+" "+fmt.Sprintf(wording.issuedOnFormat, wording.formatDate(statement.IssuedAt))+".")
	return d.finish()
}

func (d *document) formatMoney(amountMinor int64) string {
	return strings.Replace(money.Format(amountMinor, d.header.Account.Currency, d.header.Language), "-", "−", 1)
}

// formatChange shows the sign of a balance change.
func (d *document) formatChange(changeMinor int64) string {
	if changeMinor > 0 {
		return "+" + d.formatMoney(changeMinor)
	}
	return d.formatMoney(changeMinor)
}

func (d *document) drawAccount(y float64) float64 {
	const left, labelWidth = 108.0, 26.0
	account := d.header.Account
	y = d.drawText(left, y, labelWidth, fpdf.AlignLeft, styleLabel, d.wording.account) + 1.5
	for _, row := range append(listBankFields(account, d.wording), field{d.wording.currency, string(account.Currency)}) {
		d.drawText(left, y+0.25, labelWidth, fpdf.AlignLeft, styleLabel, row.label)
		y = d.drawText(left+labelWidth, y, contentRight-left-labelWidth, fpdf.AlignRight, styleBody, row.value) + 0.8
	}
	return y
}

func (d *document) drawSummary(y float64, statement *Statement, closingLabel string) float64 {
	const height, padding = 20.0, 5.0
	inMinor, outMinor, feesMinor := statement.sumLines()
	figures := []field{
		{d.wording.openingBalance, d.formatMoney(statement.OpeningBalanceMinor)},
		{d.wording.moneyIn, d.formatChange(inMinor)},
		{d.wording.moneyOut, d.formatChange(-outMinor)},
		{d.wording.fees, d.formatChange(-feesMinor)},
		{closingLabel, d.formatMoney(statement.ClosingBalanceMinor)},
	}
	d.drawPanel(y, height)
	width := (contentWidth - padding) / float64(len(figures))
	for index, figure := range figures {
		x := pageMargin + padding + float64(index)*width
		valueTop := d.drawText(x, y+padding, width, fpdf.AlignLeft, styleLabel, figure.label) + 1
		d.drawText(x, valueTop, width, fpdf.AlignLeft, styleFigure, figure.value)
	}
	return y + height
}

func (d *document) drawTableHead(y float64) float64 {
	d.drawText(pageMargin, y, dateWidth, fpdf.AlignLeft, styleLabel, d.wording.date)
	d.drawText(descriptionLeft, y, descriptionWidth, fpdf.AlignLeft, styleLabel, d.wording.description)
	d.drawText(amountLeft, y, amountWidth, fpdf.AlignRight, styleLabel, d.wording.amount)
	d.drawText(feeLeft, y, feeWidth, fpdf.AlignRight, styleLabel, d.wording.fee)
	y = d.drawText(balanceLeft, y, amountWidth, fpdf.AlignRight, styleLabel, d.wording.balance) + rowPadding
	d.drawRule(y, colorMuted)
	return y
}

func (d *document) buildLineRow(line ledger.BalanceChange) tableRow {
	description := d.wording.describeLine(line)
	row := tableRow{
		date:         line.PostedAt.Format(rowDateLayout),
		title:        cmp.Or(line.Counterparty, description),
		amount:       d.formatChange(line.AmountMinor),
		balance:      d.formatMoney(line.BalanceAfterMinor),
		amountStyle:  styleBody,
		balanceStyle: styleBody,
	}
	if line.Counterparty != "" {
		row.detail = description
	}
	if line.Note != "" {
		row.detail += " · " + line.Note
	}
	if line.FeeMinor != 0 {
		row.fee = d.formatChange(-line.FeeMinor)
	}
	if line.AmountMinor > 0 {
		row.amountStyle = styleCredit
	}
	return row
}

// drawRow starts a new page when the whole row does not fit, and returns the y below the row.
func (d *document) drawRow(y float64, row tableRow) float64 {
	height := d.measureTextHeight(descriptionWidth, styleStrong, row.title) +
		d.measureTextHeight(descriptionWidth, styleLabel, row.detail) + 2*rowPadding
	if y+height > contentBottom {
		d.addPage()
		account := d.header.Account
		y = d.drawText(pageMargin, contentTop-4, contentWidth, fpdf.AlignLeft, styleLabel, account.HolderName+" · "+formatAccountNumber(account))
		y = d.drawTableHead(y + 5)
	}
	top := y + rowPadding
	d.drawText(pageMargin, top, dateWidth, fpdf.AlignLeft, styleBody, row.date)
	detailTop := d.drawText(descriptionLeft, top, descriptionWidth, fpdf.AlignLeft, styleStrong, row.title)
	d.drawText(descriptionLeft, detailTop, descriptionWidth, fpdf.AlignLeft, styleLabel, row.detail)
	d.drawText(amountLeft, top, amountWidth, fpdf.AlignRight, row.amountStyle, row.amount)
	d.drawText(feeLeft, top, feeWidth, fpdf.AlignRight, styleBody, row.fee)
	d.drawText(balanceLeft, top, amountWidth, fpdf.AlignRight, row.balanceStyle, row.balance)
	d.drawRule(y+height, colorRule)
	return y + height
}

func (d *document) drawNotice(y float64, notice string) {
	if y+d.measureTextHeight(contentWidth, styleLabel, notice) > footerTop {
		d.addPage()
		y = contentTop
	}
	d.drawText(pageMargin, y, contentWidth, fpdf.AlignLeft, styleLabel, notice)
}

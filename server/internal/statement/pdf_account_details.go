package statement

import (
	"fmt"
	"slices"

	"codeberg.org/go-pdf/fpdf"
)

// RenderAccountDetailsPDF returns a one-page confirmation of the holder and the account number. It shows no balance.
func RenderAccountDetailsPDF(header Header) ([]byte, error) {
	wording, account := getTexts(header.Language), header.Account
	d, err := newDocument(header, wording.detailsTitle, fmt.Sprintf(wording.issuedOnFormat, wording.formatDate(header.IssuedAt)))
	if err != nil {
		return nil, err
	}
	y := d.drawHolder(contentTop, contentWidth) + 12
	confirmation := fmt.Sprintf(wording.confirmationFormat, header.Operator.LegalName, account.HolderName)
	y = d.drawText(pageMargin, y, contentWidth, fpdf.AlignLeft, styleLarge, confirmation) + 6
	y = d.drawFieldPanel(y, slices.Concat(
		[]field{{wording.holder, account.HolderName}},
		listBankFields(account, wording),
		[]field{{wording.currency, string(account.Currency)}, {wording.openedOn, wording.formatDate(account.CreatedAt)}},
	)) + 6

	instructions := wording.ukInstructions
	if account.CheckCanReceive() != nil {
		instructions = wording.closedNotice
	} else if account.IBAN != nil {
		instructions = wording.sepaInstructions
	}
	d.drawText(pageMargin, y, contentWidth, fpdf.AlignLeft, styleBody, instructions)
	return d.finish()
}

func (d *document) drawFieldPanel(y float64, fields []field) float64 {
	const padding, rowGap, labelWidth = 7.0, 5.0, 45.0
	const valueWidth = contentWidth - 2*padding - labelWidth
	height := 2*padding - rowGap
	for _, row := range fields {
		height += d.measureTextHeight(valueWidth, styleFigure, row.value) + rowGap
	}
	d.drawPanel(y, height)

	top := y + padding
	for _, row := range fields {
		d.drawText(pageMargin+padding, top+0.7, labelWidth, fpdf.AlignLeft, styleLabel, row.label)
		top = d.drawText(pageMargin+padding+labelWidth, top, valueWidth, fpdf.AlignLeft, styleFigure, row.value) + rowGap
	}
	return y + height
}

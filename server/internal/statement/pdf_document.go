package statement

import (
	"bytes"
	"fmt"
	"strings"

	"codeberg.org/go-fonts/liberation/liberationsansbold"
	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

// Lengths are millimetres on an A4 page.
const (
	pageWidth     = 210.0
	pageMargin    = 18.0
	contentWidth  = pageWidth - 2*pageMargin
	contentRight  = pageWidth - pageMargin
	contentTop    = 42.0
	contentBottom = 270.0
	footerTop     = 276.0
	fontFamily    = "LiberationSans"
)

type color struct{ red, green, blue int }

var (
	colorText     = color{26, 26, 26}
	colorMuted    = color{98, 104, 115}
	colorBrand    = color{47, 102, 208}
	colorPositive = color{24, 122, 52}
	colorRule     = color{221, 225, 232}
	colorPanel    = color{243, 246, 251}
)

type textStyle struct {
	fontStyle  string
	sizePoints float64
	color      color
}

var (
	styleTitle  = textStyle{"B", 17, colorText}
	styleFigure = textStyle{"B", 11, colorText}
	styleLarge  = textStyle{"", 11, colorText}
	styleStrong = textStyle{"B", 9, colorText}
	styleBody   = textStyle{"", 9, colorText}
	styleCredit = textStyle{"", 9, colorPositive}
	styleLabel  = textStyle{"", 8, colorMuted}
	styleFooter = textStyle{"", 7, colorMuted}
)

func (s textStyle) getLineHeight() float64 { return s.sizePoints * 0.48 }

// document is a PDF on Florin's letterhead. Liberation Sans covers the Latin, Greek and Cyrillic alphabets.
type document struct {
	pdf             *fpdf.Fpdf
	font            *sfnt.Font
	header          Header
	wording         *texts
	title, subtitle string
}

func newDocument(header Header, title, subtitle string) (*document, error) {
	font, err := sfnt.Parse(liberationsansregular.TTF)
	if err != nil {
		return nil, fmt.Errorf("parse font: %w", err)
	}
	pdf := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitMillimeter, fpdf.PageSizeA4, "")
	// fpdf writes to the font bytes while it subsets them, so each document gets a copy.
	pdf.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(liberationsansregular.TTF))
	pdf.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(liberationsansbold.TTF))
	pdf.SetAutoPageBreak(false, 0)
	pdf.SetCellMargin(0)
	pdf.SetTitle("Florin · "+title, true)
	pdf.SetLang(header.Language)
	pdf.SetCreationDate(header.IssuedAt)

	d := &document{pdf: pdf, font: font, header: header, wording: getTexts(header.Language), title: title, subtitle: subtitle}
	d.addPage()
	return d, nil
}

func (d *document) addPage() {
	d.pdf.AddPage()
	d.drawLogo(pageMargin+5.5, 23)
	d.drawText(pageMargin+13.5, 19, 40, fpdf.AlignLeft, styleTitle, "Florin")
	d.drawText(pageMargin, 16, contentWidth, fpdf.AlignRight, styleTitle, d.title)
	d.drawText(pageMargin, 25, contentWidth, fpdf.AlignRight, styleBody, d.subtitle)
	d.drawRule(34, colorBrand)
}

// drawLogo draws the mark's four petals around a centre.
func (d *document) drawLogo(x, y float64) {
	d.setFillColor(colorBrand)
	for index, opacity := range []float64{1, 0.8, 0.6, 0.8} {
		d.pdf.TransformBegin()
		d.pdf.TransformRotate(float64(90*index), x, y)
		d.pdf.SetAlpha(opacity, "Normal")
		d.pdf.MoveTo(x, y-0.5)
		d.pdf.CurveBezierCubicTo(x-1.75, y-1.75, x-1.75, y-4, x, y-5.5)
		d.pdf.CurveBezierCubicTo(x+1.75, y-4, x+1.75, y-1.75, x, y-0.5)
		d.pdf.DrawPath("F")
		d.pdf.TransformEnd()
	}
	d.pdf.SetAlpha(1, "Normal")
}

func (d *document) setFillColor(fill color) { d.pdf.SetFillColor(fill.red, fill.green, fill.blue) }

func (d *document) drawRule(y float64, stroke color) {
	d.pdf.SetDrawColor(stroke.red, stroke.green, stroke.blue)
	d.pdf.Line(pageMargin, y, contentRight, y)
}

func (d *document) drawPanel(y, height float64) {
	d.setFillColor(colorPanel)
	d.pdf.RoundedRect(pageMargin, y, contentWidth, height, 2.5, "1234", "F")
}

// drawText wraps text to width, draws it from y down and returns the y below it.
func (d *document) drawText(x, y, width float64, align string, style textStyle, text string) float64 {
	d.pdf.SetTextColor(style.color.red, style.color.green, style.color.blue)
	for _, line := range d.wrapText(width, style, text) {
		d.pdf.SetXY(x, y)
		d.pdf.CellFormat(width, style.getLineHeight(), line, "", 0, align, false, 0, "")
		y += style.getLineHeight()
	}
	return y
}

func (d *document) measureTextHeight(width float64, style textStyle, text string) float64 {
	return float64(len(d.wrapText(width, style, text))) * style.getLineHeight()
}

func (d *document) wrapText(width float64, style textStyle, text string) []string {
	d.pdf.SetFont(fontFamily, style.fontStyle, style.sizePoints)
	return d.pdf.SplitText(strings.Map(d.replaceUnprintable, norm.NFC.String(text)), width)
}

// replaceUnprintable keeps user text from failing the document: fpdf rejects characters above U+FFFF.
func (d *document) replaceUnprintable(character rune) rune {
	if character < ' ' {
		return ' '
	}
	if glyphIndex, err := d.font.GlyphIndex(nil, character); err != nil || glyphIndex == 0 {
		return '?'
	}
	return character
}

// drawHolder draws the name and address block and returns the y below it.
func (d *document) drawHolder(y, width float64) float64 {
	y = d.drawText(pageMargin, y, width, fpdf.AlignLeft, styleLabel, d.wording.holder) + 1
	y = d.drawText(pageMargin, y, width, fpdf.AlignLeft, styleFigure, d.header.Account.HolderName) + 0.5
	for _, line := range d.header.AddressLines {
		y = d.drawText(pageMargin, y, width, fpdf.AlignLeft, styleBody, line)
	}
	return y
}

// finish draws the footers, which need the page count, and returns the file.
func (d *document) finish() ([]byte, error) {
	const pageNumberWidth = 25
	operator := d.header.Operator
	pageCount := d.pdf.PageCount()
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		d.pdf.SetPage(pageNumber)
		d.drawRule(footerTop, colorRule)
		y := d.drawText(pageMargin, footerTop+2, contentWidth-pageNumberWidth, fpdf.AlignLeft, styleFooter, operator.LegalName+" · "+operator.SupportEmail)
		d.drawText(pageMargin, y, contentWidth-pageNumberWidth, fpdf.AlignLeft, styleFooter, d.wording.protectionNotice)
		d.drawText(pageMargin, footerTop+2, contentWidth, fpdf.AlignRight, styleFooter, fmt.Sprintf(d.wording.pageFormat, pageNumber, pageCount))
	}
	var output bytes.Buffer
	if err := d.pdf.Output(&output); err != nil {
		return nil, fmt.Errorf("write PDF: %w", err)
	}
	return output.Bytes(), nil
}

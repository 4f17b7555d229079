package httpapi

import (
	"bytes"
	"context"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/statement"
)

// ListStatements implements GET /statements.
func (h *Handlers) ListStatements(ctx context.Context, _ apigen.ListStatementsRequestObject) (apigen.ListStatementsResponseObject, error) {
	summaries, currency, err := h.Statements.ListSummaries(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	items := mapSlice(summaries, func(summary *statement.Summary) apigen.StatementSummary {
		return apigen.StatementSummary{Month: summary.Month, ClosingBalanceMinor: summary.ClosingBalanceMinor, IsFinal: summary.IsFinal}
	})
	return apigen.ListStatements200JSONResponse{Currency: apigen.Currency(currency), Items: items}, nil
}

// GetStatement implements GET /statements/{month}.
func (h *Handlers) GetStatement(ctx context.Context, request apigen.GetStatementRequestObject) (apigen.GetStatementResponseObject, error) {
	monthStatement, err := h.Statements.GetStatement(ctx, getPrincipal(ctx).UserID, request.Month)
	if err != nil {
		return nil, err
	}
	if valueOrZero(request.Params.Format) == apigen.StatementFormatCsv {
		file, err := statement.RenderCSV(monthStatement)
		if err != nil {
			return nil, err
		}
		return apigen.GetStatement200TextCsvResponse{Body: bytes.NewReader(file), ContentLength: int64(len(file))}, nil
	}
	file, err := statement.RenderPDF(monthStatement)
	if err != nil {
		return nil, err
	}
	return apigen.GetStatement200ApplicationPdfResponse{Body: bytes.NewReader(file), ContentLength: int64(len(file))}, nil
}

// GetAccountDetailsDocument implements GET /account-details.
func (h *Handlers) GetAccountDetailsDocument(ctx context.Context, _ apigen.GetAccountDetailsDocumentRequestObject) (apigen.GetAccountDetailsDocumentResponseObject, error) {
	header, err := h.Statements.GetHeader(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	file, err := statement.RenderAccountDetailsPDF(header)
	if err != nil {
		return nil, err
	}
	return apigen.GetAccountDetailsDocument200ApplicationPdfResponse{Body: bytes.NewReader(file), ContentLength: int64(len(file))}, nil
}

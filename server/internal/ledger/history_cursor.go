package ledger

import (
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"florin/server/internal/apperror"
)

// CodeInvalidCursor reports a cursor that ListTransactions did not issue.
const CodeInvalidCursor apperror.Code = "invalid_cursor"

// Unix microseconds of this width stay within the range of a PostgreSQL timestamp.
const cursorTimeBitCount = 58

// historyPosition is the sort key of the last transaction of a page.
type historyPosition struct {
	createdAt time.Time
	id        uuid.UUID
}

func formatCursor(transaction Transaction) string {
	return strconv.FormatInt(transaction.CreatedAt.UnixMicro(), 10) + "_" + transaction.ID.String()
}

// parseCursor returns nil for the empty cursor of the first page.
func parseCursor(cursor string) (*historyPosition, error) {
	if cursor == "" {
		return nil, nil
	}
	timeText, idText, _ := strings.Cut(cursor, "_")
	unixMicro, timeErr := strconv.ParseInt(timeText, 10, cursorTimeBitCount)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil {
		return nil, apperror.Invalid(CodeInvalidCursor, "cursor is not a nextCursor value").WithField("cursor")
	}
	return &historyPosition{createdAt: time.UnixMicro(unixMicro), id: id}, nil
}

package database

import (
	"errors"
	"fmt"

	"gorm.io/gorm"
)

const rowBatchSize = 200

// ForEachRow calls process for every row that query selects, and joins the errors. It pages by
// primary key, so rows that fail or stay selected never keep later rows from being processed.
func ForEachRow[Row any](query *gorm.DB, process func(row *Row) error) error {
	var rows []*Row
	var errs []error
	err := query.FindInBatches(&rows, rowBatchSize, func(*gorm.DB, int) error {
		for _, row := range rows {
			if err := process(row); err != nil {
				errs = append(errs, err)
			}
		}
		return nil
	}).Error
	if err != nil {
		errs = append(errs, fmt.Errorf("list %T: %w", rows, err))
	}
	return errors.Join(errs...)
}

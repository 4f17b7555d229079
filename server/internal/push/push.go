// Package push sends push messages through Apple Push Notification service and Firebase Cloud Messaging.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
)

const maxErrorBodyBytes = 16 << 10

// postJSON returns the response status, and decodes the body of a refusal into errorBody.
func postJSON(ctx context.Context, client *http.Client, address string, header http.Header, body, errorBody any) (int, error) {
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return 0, fmt.Errorf("encode request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, address, bytes.NewReader(encodedBody))
	if err != nil {
		return 0, stripURL(err)
	}
	request.Header = header
	request.Header.Set("Content-Type", "application/json")

	response, err := client.Do(request)
	if err != nil {
		return 0, stripURL(err)
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode == http.StatusOK {
		return http.StatusOK, nil
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxErrorBodyBytes)).Decode(errorBody); err != nil {
		return 0, fmt.Errorf("decode response status=%d: %w", response.StatusCode, err)
	}
	return response.StatusCode, nil
}

// stripURL keeps the device token, which is part of an APNs URL, out of the logs.
func stripURL(err error) error {
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		return urlError.Err
	}
	return err
}

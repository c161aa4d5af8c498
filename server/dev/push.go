package main

import (
	"context"
	"fmt"

	"gigbag/server/internal/api"
)

// consolePushSender stands in for a push provider.
type consolePushSender struct{}

func (consolePushSender) SendPush(_ context.Context, pushToken string, notification api.Notification) error {
	_, err := fmt.Printf("push to %s: %s %s\n", pushToken, notification.Kind, notification.SubjectID)
	return err
}

package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/google/uuid"
)

type s3Store struct {
	client *s3.Client
	bucket *string
}

func newS3Store(config Config) (Store, error) {
	if config.S3AccessKeyID == "" || config.S3SecretAccessKey == "" {
		return nil, errors.New("S3_BUCKET requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
	}
	options := s3.Options{
		Region:      config.S3Region,
		Credentials: credentials.NewStaticCredentialsProvider(config.S3AccessKeyID, config.S3SecretAccessKey, ""),
		// Not every S3-compatible server implements the optional checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if config.S3Endpoint != "" {
		options.BaseEndpoint, options.UsePathStyle = &config.S3Endpoint, true
	}
	return &s3Store{client: s3.New(options), bucket: &config.S3Bucket}, nil
}

// Put spools content to a temporary file, because PutObject needs the length. A multipart upload would
// hold its parts in memory and leave them in the bucket after a crash.
func (s *s3Store) Put(ctx context.Context, key uuid.UUID, content io.Reader) error {
	spool, err := os.CreateTemp("", "gigbag-upload-")
	if err != nil {
		return fmt.Errorf("create spool file for object %s: %w", key, err)
	}
	defer os.Remove(spool.Name())
	defer spool.Close()
	sizeBytes, err := io.Copy(spool, content)
	if err != nil {
		return fmt.Errorf("spool object %s: %w", key, err)
	}
	_, err = s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: s.bucket, Key: new(key.String()), Body: io.NewSectionReader(spool, 0, sizeBytes), ContentLength: &sizeBytes,
	})
	if err != nil {
		return fmt.Errorf("write object %s: %w", key, err)
	}
	return nil
}

func (s *s3Store) Open(ctx context.Context, key uuid.UUID) (io.ReadSeekCloser, error) {
	getObject := func(byteRange *string) (*s3.GetObjectOutput, error) {
		return s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: new(key.String()), Range: byteRange})
	}
	output, err := getObject(nil)
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		err = ErrObjectNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open object %s: %w", key, err)
	}
	return &s3Reader{getObject: getObject, body: output.Body, sizeBytes: aws.ToInt64(output.ContentLength)}, nil
}

func (s *s3Store) Delete(ctx context.Context, key uuid.UUID) error {
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: new(key.String())}); err != nil {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}

// s3Reader streams one response body, and requests another only when a Read follows a Seek elsewhere.
type s3Reader struct {
	getObject  func(byteRange *string) (*s3.GetObjectOutput, error)
	body       io.ReadCloser
	bodyOffset int64
	offset     int64
	sizeBytes  int64
}

func (r *s3Reader) Read(buffer []byte) (int, error) {
	if r.offset >= r.sizeBytes {
		return 0, io.EOF
	}
	if r.offset != r.bodyOffset {
		output, err := r.getObject(new(fmt.Sprintf("bytes=%d-", r.offset)))
		if err != nil {
			return 0, fmt.Errorf("read object from offset %d: %w", r.offset, err)
		}
		r.body.Close()
		r.body = output.Body
	}
	byteCount, err := r.body.Read(buffer)
	r.offset += int64(byteCount)
	r.bodyOffset = r.offset
	return byteCount, err
}

func (r *s3Reader) Seek(offset int64, whence int) (int64, error) {
	switch whence {
	case io.SeekCurrent:
		offset += r.offset
	case io.SeekEnd:
		offset += r.sizeBytes
	}
	if offset < 0 {
		return 0, fmt.Errorf("seek to negative offset %d", offset)
	}
	r.offset = offset
	return offset, nil
}

func (r *s3Reader) Close() error { return r.body.Close() }

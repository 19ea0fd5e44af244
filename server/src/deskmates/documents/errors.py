"""Errors that child processes raise."""

from deskmates.core.worker import WorkerError


class OcrUnavailableError(WorkerError):
    code = "ocr_unavailable"
    status_code = 503


class ConverterUnavailableError(WorkerError):
    code = "converter_unavailable"
    status_code = 503


class TooManyScannedPagesError(WorkerError):
    code = "too_many_scanned_pages"


class InvalidEditError(WorkerError):
    code = "invalid_edit"

import logging

import structlog


def configure_console_logs() -> None:
    """Print warnings and errors as plain text, with exception messages."""
    structlog.configure(
        processors=[
            structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
    )

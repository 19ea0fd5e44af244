import pytest

from deskmates.core.pagination import InvalidCursorError, parse_integer_cursor


def test_integer_cursor_may_equal_the_maximum():
    assert parse_integer_cursor("500", max_value=500) == 500


@pytest.mark.parametrize("cursor", ["", "-1", "1.5", "²", "501", pytest.param("9" * 5_000, id="5000-digits")])
def test_invalid_integer_cursor_is_refused(cursor):
    with pytest.raises(InvalidCursorError):
        parse_integer_cursor(cursor, max_value=500)

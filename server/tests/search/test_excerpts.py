import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from deskmates.search.excerpts import ExcerptBuilder
from deskmates.search.terms import extract_terms, parse_query


def format_excerpt(text, query, max_length=40):
    segments = ExcerptBuilder(parse_query(query), max_length).build_excerpt(text)
    return "".join(f"[{segment.text}]" if segment.is_match else segment.text for segment in segments)


@pytest.mark.parametrize(
    ("text", "query", "expected_excerpt"),
    [
        ("🎉 Große Straße, café", "strasse CAFE", "🎉 Große [Straße], [café]"),
        ("cafe\u0301 noir", "café", "[cafe\u0301] noir"),
        ("去北京大学", "北京大", "去[北京大]学"),
        ("cart\n\nart", "art", "cart [art]"),
        ("No match", "zebra", "No match"),
        ("", "zebra", ""),
    ],
)
def test_matches_are_marked_in_the_original_text(text, query, expected_excerpt):
    assert format_excerpt(text, query) == expected_excerpt


def test_excerpt_comes_from_the_passage_with_most_terms():
    text = f"zebra {'word ' * 1_000}zebra crossing{' word' * 1_000}"

    assert format_excerpt(text, "zebra crossing").startswith("…word [zebra] [crossing] word")


@settings(deadline=None)
@given(st.text(max_size=30), st.text(max_size=5))
def test_segments_of_a_short_text_join_to_that_text(text, query):
    segments = ExcerptBuilder(parse_query(f"{query} {text}"), 40).build_excerpt(text)

    assert "".join(segment.text for segment in segments) == " ".join(text.split())


@settings(deadline=None)
@given(st.text())
def test_terms_hold_no_ascii_punctuation(text):
    assert all(character.isalnum() for character in "".join(extract_terms(text)) if character.isascii())

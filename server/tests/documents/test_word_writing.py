from io import BytesIO

import docx
import pytest
from docx.oxml.parser import OxmlElement
from docx.shared import Pt
from hypothesis import given, settings, strategies

from deskmates.documents.edits import DocumentEdit
from deskmates.documents.errors import InvalidEditError
from deskmates.documents.office.package import Package
from deskmates.documents.readers.word import read_document
from deskmates.documents.word.creation import create_document
from deskmates.documents.word.editing import edit_document
from deskmates.documents.word.runs import get_paragraph_text, replace_span
from tests.support.file_builders import build_docx, read_parts, save_to_bytes

TABLE_MARKDOWN = "| Item | Cost |\n| --- | ---: |\n| Rent | 900 |\n| Food | |"


def create_from_markdown(markdown):
    return create_document(markdown, uses_letter_paper=False)


def apply_edit(content, action, **fields):
    return edit_document(content, [DocumentEdit(action=action, **fields)])


def list_runs(content):
    return [
        (run.text, bool(run.bold)) for run in docx.Document(BytesIO(content)).paragraphs[0].runs if run.text
    ]


def test_markdown_becomes_headings_lists_and_tables():
    content = create_from_markdown(
        f"# Plan\n\n1. Pack\n   - Tent\n2. Go\n\nThen\n\n1. Rest\n\n{TABLE_MARKDOWN}"
    )

    assert docx.Document(BytesIO(content)).paragraphs[0].style.name == "Heading 1"
    assert read_document(content) == (
        "# Plan\n1. Pack\n  - Tent\n2. Go\nThen\n1. Rest\n| Item | Cost |\n| Rent | 900 |\n| Food |  |"
    )


def test_html_and_images_in_markdown_stay_text():
    content = create_from_markdown("a <b> & c\x0b![Logo](logo.png)")

    assert read_document(content) == "a <b> & c Logo"
    assert b"logo.png" not in b"".join(read_parts(content).values())


def test_fault_27_edit_inside_a_bold_run_stays_bold():
    content = create_from_markdown("Pay within **30 days** of delivery")

    edited = apply_edit(
        content, "replace", find="within 30 days of delivery", text="within 90 days of receipt"
    )

    assert list_runs(edited) == [("Pay within ", False), ("90 days", True), (" of receipt", False)]


@settings(deadline=None)
@given(strategies.lists(strategies.text("ab1 ", min_size=1), min_size=1), strategies.text("ab1 \n<"))
def test_replacement_gives_the_new_text_however_runs_are_split(run_texts, new_text):
    paragraph = OxmlElement("w:p")
    for run_text in ["(", *run_texts, ")"]:
        paragraph.add_r().text = run_text

    replace_span(paragraph, 1, 1 + sum(map(len, run_texts)), new_text)

    assert get_paragraph_text(paragraph) == f"({new_text})"


def test_replace_matches_tracked_insertions_and_typographic_quotes():
    content = build_docx(
        body_xml="<w:p><w:r><w:t>It’s</w:t></w:r><w:ins><w:r><w:t>90</w:t></w:r></w:ins></w:p>"
    )

    assert read_document(apply_edit(content, "replace", find="It's90", text="It's60")) == "It’s60"


def test_replace_all_includes_headers():
    document = docx.Document(BytesIO(build_docx("Acme and Acme")))
    document.sections[0].header.paragraphs[0].text = "Acme"

    edited = apply_edit(save_to_bytes(document), "replace_all", find="Acme", text="Zenith")

    assert read_document(edited) == "Zenith and Zenith\n[Header] Zenith"


@pytest.mark.parametrize(
    ("find", "expected_message"), [("rent", "occurs 2 times"), ("fee", "does not occur")]
)
def test_replace_needs_exactly_one_match(find, expected_message):
    with pytest.raises(InvalidEditError, match=expected_message):
        apply_edit(build_docx("Pay rent", "Late rent"), "replace", find=find, text="x")


def test_inserted_item_continues_the_list():
    edited = apply_edit(create_from_markdown("1. Pack\n2. Rest"), "insert_after", find="Pack", text="- Go")

    assert read_document(edited) == "1. Pack\n2. Go\n3. Rest"


def test_inserted_paragraph_takes_the_body_font():
    document = docx.Document()
    document.add_paragraph().add_run("Dear tenant").font.size = Pt(14)

    edited = apply_edit(save_to_bytes(document), "insert_before", find="Dear", text="**Notice**")

    [run] = docx.Document(BytesIO(edited)).paragraphs[0].runs
    assert (run.text, run.bold, run.font.size) == ("Notice", True, Pt(14))


def test_append_works_in_a_document_without_styles_or_lists():
    package = Package(build_docx("Intro"))
    for kind in ("styles", "numbering"):
        package.remove_related_parts("word/document.xml", kind)

    edited = apply_edit(package.to_bytes(), "append", text="## Next\n\n- Call")

    assert read_document(edited) == "Intro\n## Next\n- Call"


def test_delete_paragraph_removes_only_that_paragraph():
    assert read_document(apply_edit(build_docx("A", "B", "C"), "delete_paragraph", find="B")) == "A\nC"


@pytest.mark.parametrize(
    ("action", "fields", "expected_rows"),
    [
        (
            "insert_row_after",
            {"find": "Rent", "cells": ["Gas", "40"]},
            "| Rent | 900 |\n| Gas | 40 |\n| Food |  |",
        ),
        ("set_row", {"find": "Food", "cells": [None, "300"]}, "| Rent | 900 |\n| Food | 300 |"),
        ("delete_row", {"find": "Food"}, "| Rent | 900 |"),
    ],
)
def test_table_row_edit(action, fields, expected_rows):
    edited = apply_edit(create_from_markdown(TABLE_MARKDOWN), action, **fields)

    assert read_document(edited) == f"| Item | Cost |\n{expected_rows}"

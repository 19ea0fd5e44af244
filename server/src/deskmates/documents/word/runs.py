"""Finding and replacing text that Word has split over runs with different formatting."""

import re
from difflib import SequenceMatcher
from itertools import accumulate

from docx.oxml.ns import qn
from docx.oxml.parser import OxmlElement

from deskmates.documents.office.package import Element, remove_element
from deskmates.documents.readers.search import PLAIN_PUNCTUATION

TAGS_BY_CHARACTER = {"\t": "w:tab", "\n": "w:br", "\u2011": "w:noBreakHyphen"}

_CHARACTERS_BY_TAG = {qn(tag): character for character, tag in TAGS_BY_CHARACTER.items()}
_FOLDING_TABLE = str.maketrans(PLAIN_PUNCTUATION | {"\t": " "})
_TOKEN_PATTERN = re.compile(r"\d+|[A-Za-z\u00c0-\u052f]+|.", re.DOTALL)


def _get_node_text(node: Element) -> str:
    return _CHARACTERS_BY_TAG.get(node.tag) or node.text or ""


def _list_text_nodes(paragraph: Element) -> list[Element]:
    """List the paragraph's own visible text: not that of its text boxes or tracked deletions."""
    container_tags = (qn("w:p"), qn("w:pPr"), qn("w:del"), qn("w:moveFrom"))
    return [
        node
        for node in paragraph.iter(qn("w:t"), *_CHARACTERS_BY_TAG)
        if next(node.iterancestors(*container_tags)) is paragraph
    ]


def get_paragraph_text(paragraph: Element) -> str:
    return "".join(map(_get_node_text, _list_text_nodes(paragraph)))


def find_spans(paragraph: Element, text: str) -> list[tuple[int, int]]:
    """Locate `text`, treating typographic quotes and spaces like their plain forms."""
    pattern = r"\s+".join(map(re.escape, re.split(r"\s+", text.translate(_FOLDING_TABLE))))
    return [
        match.span()
        for match in re.finditer(pattern, get_paragraph_text(paragraph).translate(_FOLDING_TABLE))
    ]


def _set_node_text(node: Element, text: str) -> None:
    for segment in filter(None, re.split(f"([{''.join(TAGS_BY_CHARACTER)}])", text)):
        element = OxmlElement(TAGS_BY_CHARACTER.get(segment, "w:t"))
        if segment not in TAGS_BY_CHARACTER:
            element.text = segment
            element.set(qn("xml:space"), "preserve")
        node.addprevious(element)
    remove_element(node)


def replace_span(paragraph: Element, start: int, end: int, new_text: str) -> None:
    """Rewrite only the words that differ. Each takes the formatting of the word that it replaces."""
    nodes = _list_text_nodes(paragraph)
    node_texts = [_get_node_text(node) for node in nodes]
    # One entry for each original character, holding the text that takes its position.
    characters = list("".join(node_texts))
    old_tokens = _TOKEN_PATTERN.findall("".join(characters[start:end]).translate(_FOLDING_TABLE))
    new_tokens = _TOKEN_PATTERN.findall(new_text)
    offsets = list(accumulate(map(len, old_tokens), initial=start))
    matcher = SequenceMatcher(None, old_tokens, [token.translate(_FOLDING_TABLE) for token in new_tokens])
    for operation, old_start, old_end, new_start, new_end in matcher.get_opcodes():
        first, last = offsets[old_start], offsets[old_end]
        replacement = "".join(new_tokens[new_start:new_end])
        if operation in ("replace", "delete"):
            characters[first:last] = [replacement] + [""] * (last - first - 1)
        elif operation == "insert" and first == start:
            characters[first] = replacement + characters[first]
        elif operation == "insert":
            characters[first - 1] += replacement
    for node, node_text, node_end in zip(nodes, node_texts, accumulate(map(len, node_texts)), strict=True):
        if (text := "".join(characters[node_end - len(node_text) : node_end])) != node_text:
            _set_node_text(node, text)

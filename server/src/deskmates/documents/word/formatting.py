"""Making new paragraphs look like existing ones."""

from copy import deepcopy
from typing import Any

from docx.oxml.ns import qn
from docx.text.font import Font

from deskmates.documents.office.package import remove_element

# Section breaks and tracked changes belong to the original paragraph only.
UNCOPIED_TAGS = ("w:sectPr", "w:ins", "w:del", "w:moveFrom", "w:moveTo", "w:pPrChange", "w:rPrChange")
MARKDOWN_FONT_PROPERTIES = ("bold", "italic", "strike", "name")


def _copy_properties(properties: Any) -> Any:
    copied_properties = deepcopy(properties)
    for element in list(copied_properties.iter(*map(qn, UNCOPIED_TAGS))):
        remove_element(element)
    return copied_properties


def copy_formatting(source: Any, target: Any) -> None:
    """Give the paragraph `target` the properties of `source` and of its longest run, keeping its emphasis."""
    if source.pPr is not None:
        target.replace(target.get_or_add_pPr(), _copy_properties(source.pPr))
    source_runs = source.xpath("w:r | w:ins/w:r | w:sdt/w:sdtContent/w:r")
    longest_run = max(source_runs, key=lambda run: len(run.text), default=None)
    if longest_run is None or longest_run.rPr is None:
        return
    for run in target.r_lst:
        font = Font(run)
        emphasis = {name: value for name in MARKDOWN_FONT_PROPERTIES if (value := getattr(font, name))}
        run.replace(run.get_or_add_rPr(), _copy_properties(longest_run.rPr))
        for name, value in emphasis.items():
            setattr(font, name, value)

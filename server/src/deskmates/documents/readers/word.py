from lxml import etree

from deskmates.documents.office.package import Element, Package, append_child, get_local_name
from deskmates.documents.readers.blocks import render_package
from deskmates.documents.readers.side_parts import read_side_parts

# The check marks and boxes of the Wingdings font.
CHARACTERS_BY_SYMBOL_CODE = {"F0FC": "✓", "F0FB": "✗", "F0FE": "☒", "F0FD": "☒", "F0A8": "☐", "F06F": "☐"}


def _get_attribute(element: Element, local_name: str) -> str:
    return element.get(etree.QName(etree.QName(element).namespace, local_name).text, "")


def _get_equivalent_text(element: Element) -> str:
    match get_local_name(element):
        case "noBreakHyphen":
            return "-"
        case "sym":
            return CHARACTERS_BY_SYMBOL_CODE.get(_get_attribute(element, "char").upper(), "")
        case "checkBox":
            states = element.findall("{*}checked") or element.findall("{*}default")
            return "☒" if states and _get_attribute(states[0], "val") not in ("0", "false", "off") else "☐"
        case _:
            return "".join(node.text or "" for node in element.iter("{*}t"))


def _simplify_markup(root: Element) -> None:
    """Rewrite what anydoc would skip: repeating table rows, symbols, check boxes and annotated text."""
    for control in root.findall(".//{*}tbl/{*}sdt"):
        table = control.getparent()
        for row in control.findall(".//{*}tr"):
            if next(row.iterancestors("{*}tbl")) is table:
                control.addprevious(row)
    for element in list(root.iter("{*}noBreakHyphen", "{*}sym", "{*}checkBox", "{*}rubyBase")):
        if (run := next(element.iterancestors("{*}r"), None)) is None:
            continue
        text_node = append_child(run, "t")
        text_node.text = _get_equivalent_text(element)
        if element.getparent() is run:
            element.addprevious(text_node)
        else:
            # Text after the start of a field would count as its instruction.
            preceding_run = append_child(run, "r")
            preceding_run.append(text_node)
            run.addprevious(preceding_run)


def read_document(content: bytes) -> str:
    package = Package(content)
    main_part_name = package.get_main_part_name()
    _simplify_markup(package.get_root(main_part_name))
    side_lines = read_side_parts(package, main_part_name, "header", "footer", "comments", "chartEx")
    return "\n".join([render_package(package, "docx"), *side_lines])

"""Text in the parts that the document libraries skip: headers, footers, comments and drawings."""

from deskmates.documents.office.package import Element, Package, get_local_name

LABELS_BY_KIND = {
    "header": "Header",
    "footer": "Footer",
    "comments": "Comment",
    "drawing": "Text box",
    "chart": "Chart",
    "chartEx": "Chart",
    "diagramData": "Diagram",
}


def _read_runs(paragraph: Element) -> str:
    nodes = paragraph.iter("{*}t", "{*}tab", "{*}ptab", "{*}br")
    text = "".join((node.text or "") if get_local_name(node) == "t" else " " for node in nodes)
    return (text or paragraph.text or "").strip()


def read_paragraphs(root: Element) -> list[str]:
    lines = []
    # <text> is the body of a comment on a cell or a slide.
    for paragraph in root.iter("{*}p", "{*}text"):
        parent = paragraph.getparent()
        is_nested = next(paragraph.iterancestors("{*}p"), None) is not None
        if parent is not None and not is_nested and (text := _read_runs(paragraph)):
            lines.append(f"{parent.get('ref')}: {text}" if parent.get("ref") else text)
    return lines


def read_side_parts(package: Package, part_name: str, *kinds: str) -> list[str]:
    """Return a labelled line for each distinct paragraph in the parts of `kinds` below `part_name`."""
    lines = []
    for kind in kinds:
        for related_name in package.list_related_parts(part_name, kind):
            root = package.get_root(related_name)
            # A fallback repeats its sibling's text for older programs.
            for fallback in root.findall(".//{*}Fallback"):
                fallback.clear()
            lines += [f"[{LABELS_BY_KIND[kind]}] {text}" for text in read_paragraphs(root)]
            if kind == "drawing":
                lines += read_side_parts(package, related_name, "chart", "chartEx", "diagramData")
    return list(dict.fromkeys(lines))

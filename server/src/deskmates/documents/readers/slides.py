from xml.sax.saxutils import escape

from lxml import etree

from deskmates.documents.office.package import Element, Package, get_child, get_relationship_id
from deskmates.documents.readers.blocks import render_package
from deskmates.documents.readers.side_parts import read_paragraphs, read_side_parts

LABELS_BY_PLACEHOLDER_TYPE = {"hdr": "Header", "ftr": "Footer", "dt": "Date"}
LABEL_SHAPE_TEMPLATE = """\
<sp xmlns="{namespace}" xmlns:a="http://schemas.openxmlformats.org/drawingml/2006/main">
  <nvSpPr><cNvPr id="0" name=""/><cNvSpPr/><nvPr/></nvSpPr>
  <txBody><a:p><a:pPr><a:buNone/></a:pPr><a:r><a:t>{text}</a:t></a:r></a:p></txBody>
</sp>"""


def _create_label_shape(slide: Element, text: str) -> Element:
    namespace = etree.QName(slide).namespace
    return etree.fromstring(LABEL_SHAPE_TEMPLATE.format(namespace=namespace, text=escape(text)))


def _read_margins(package: Package, part_name: str) -> list[str]:
    """Read the header, footer and date of a slide and of its notes page."""
    return [
        f"[{label}] {text}"
        for name in (part_name, *package.list_related_parts(part_name, "notesSlide"))
        for shape in package.get_root(name).iter("{*}sp")
        for placeholder in shape.iter("{*}ph")
        if (label := LABELS_BY_PLACEHOLDER_TYPE.get(placeholder.get("type", "")))
        for text in read_paragraphs(shape)
    ]


def read_presentation(content: bytes) -> str:
    """anydoc skips slide boundaries, footers and comments, so they are added to a copy as shapes."""
    package = Package(content)
    main_part_name = package.get_main_part_name()
    part_names = {item.id: item.part_name for item in package.list_relationships(main_part_name)}
    seen_margins: set[str] = set()
    for number, slide_id in enumerate(package.get_root(main_part_name).iterfind("{*}sldIdLst/{*}sldId"), 1):
        part_name = part_names[get_relationship_id(slide_id) or ""]
        slide = package.get_root(part_name)
        shapes = get_child(get_child(slide, "cSld"), "spTree")
        shapes.insert(0, _create_label_shape(slide, f"[Slide {number}]"))
        margins = [line for line in _read_margins(package, part_name) if line not in seen_margins]
        seen_margins.update(margins)
        for line in (*margins, *read_side_parts(package, part_name, "comments", "chartEx")):
            shapes.append(_create_label_shape(slide, line))
    return render_package(package, "pptx")

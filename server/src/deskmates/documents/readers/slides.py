from xml.sax.saxutils import escape

from lxml import etree

from deskmates.documents.office.package import Element, Package, get_child, get_relationship_id
from deskmates.documents.readers.blocks import render_package
from deskmates.documents.readers.side_parts import read_side_parts

LABEL_SHAPE_TEMPLATE = """\
<sp xmlns="{namespace}" xmlns:a="http://schemas.openxmlformats.org/drawingml/2006/main">
  <nvSpPr><cNvPr id="0" name=""/><cNvSpPr/><nvPr/></nvSpPr>
  <txBody><a:p><a:pPr><a:buNone/></a:pPr><a:r><a:t>{text}</a:t></a:r></a:p></txBody>
</sp>"""


def _create_label_shape(slide: Element, text: str) -> Element:
    namespace = etree.QName(slide).namespace
    return etree.fromstring(LABEL_SHAPE_TEMPLATE.format(namespace=namespace, text=escape(text)))


def read_presentation(content: bytes) -> str:
    """anydoc reports neither slide boundaries nor comments, so both are added to a copy as shapes."""
    package = Package(content)
    main_part_name = package.get_main_part_name()
    part_names = {item.id: item.part_name for item in package.list_relationships(main_part_name)}
    for number, slide_id in enumerate(package.get_root(main_part_name).iterfind("{*}sldIdLst/{*}sldId"), 1):
        part_name = part_names[get_relationship_id(slide_id) or ""]
        slide = package.get_root(part_name)
        shapes = get_child(get_child(slide, "cSld"), "spTree")
        shapes.insert(0, _create_label_shape(slide, f"[Slide {number}]"))
        for comment in read_side_parts(package, part_name, "comments"):
            shapes.append(_create_label_shape(slide, comment))
    return render_package(package, "pptx")

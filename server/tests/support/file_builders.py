"""Files that tests generate."""

import zipfile
from io import BytesIO

import docx
import openpyxl
import pillow_heif
from docx.oxml.ns import nsdecls
from docx.oxml.parser import parse_xml
from PIL import Image, ImageDraw, ImageFont

RECEIPT_TEXT = "Garden Market receipt\nTotal amount 42.50\nThank you for shopping"

pillow_heif.register_heif_opener()


def save_to_bytes(document, *args, **options):
    output = BytesIO()
    document.save(output, *args, **options)
    return output.getvalue()


def draw_text_image(text=RECEIPT_TEXT, mode="RGB", background="white"):
    image = Image.new(mode, (560, 240), background)
    ImageDraw.Draw(image).text((30, 30), text, fill="black", font=ImageFont.load_default(36), spacing=20)
    return image


def build_image(image_format="PNG"):
    return save_to_bytes(draw_text_image(), image_format)


def build_docx(*paragraphs, body_xml=""):
    document = docx.Document()
    for paragraph in paragraphs:
        document.add_paragraph(paragraph)
    for element in list(parse_xml(f"<w:body {nsdecls('w', 'r')}>{body_xml}</w:body>")):
        document.element.body.sectPr.addprevious(element)
    return save_to_bytes(document)


def create_workbook(rows, title="Data"):
    workbook = openpyxl.Workbook()
    workbook.active.title = title
    for row in rows:
        workbook.active.append(row)
    return workbook


def build_xlsx(rows):
    return save_to_bytes(create_workbook(rows))


def build_pdf(text, *, page_count=1, image=None, annotation=""):
    """Build pages with one line of `text`, an optional image and an optional annotation dictionary."""

    def build_stream(entries, data):
        return f"<<{entries}/Length {len(data)}>>stream\n".encode() + data + b"\nendstream"

    drawing = f"BT /F 12 Tf 72 720 Td ({text}) Tj ET" + (" 420 0 0 180 72 400 cm /I Do" if image else "")
    image = (image or Image.new("L", (1, 1))).convert("L")
    page_references = " ".join(f"{6 + index} 0 R" for index in range(page_count))
    resources = "/Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>/XObject<</I 4 0 R>>"
    page = f"<</Type/Page/Parent 2 0 R/Contents 3 0 R/Annots[5 0 R]/Resources<<{resources}>>>>"
    image_entries = f"/Subtype/Image/Width {image.width}/Height {image.height}"
    objects = [
        b"<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[5 0 R]>>>>",
        f"<</Type/Pages/MediaBox[0 0 612 792]/Count {page_count}/Kids[{page_references}]>>".encode(),
        build_stream("", drawing.encode()),
        build_stream(f"{image_entries}/ColorSpace/DeviceGray/BitsPerComponent 8", image.tobytes()),
        f"<</Type/Annot/Rect[72 100 300 120]{annotation}>>".encode(),
        *[page.encode()] * page_count,
    ]
    content, table = b"%PDF-1.7\n", b"0000000000 65535 f \n"
    for number, body in enumerate(objects, 1):
        table += b"%010d 00000 n \n" % len(content)
        content += b"%d 0 obj\n%s\nendobj\n" % (number, body)
    size = len(objects) + 1
    trailer = b"trailer<</Root 1 0 R/Size %d>>\nstartxref\n%d\n%%%%EOF" % (size, len(content))
    return content + b"xref\n0 %d\n" % size + table + trailer


def read_parts(content):
    with zipfile.ZipFile(BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def build_zip(parts):
    output = BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        for name, part in parts.items():
            archive.writestr(name, part)
    return output.getvalue()


def replace_in_part(content, part_name, old_text, new_text):
    parts = read_parts(content)
    assert old_text.encode() in parts[part_name]
    return build_zip(parts | {part_name: parts[part_name].replace(old_text.encode(), new_text.encode())})

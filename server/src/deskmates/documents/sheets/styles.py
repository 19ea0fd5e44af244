"""Cell styles derived from the ones that a workbook already has."""

from copy import deepcopy

from openpyxl.styles.numbers import BUILTIN_FORMATS, BUILTIN_FORMATS_MAX_SIZE

from deskmates.documents.errors import InvalidEditError
from deskmates.documents.office.package import Element, Package, append_child, get_child

HEADER_FILL_COLOR = "FFEEF1F4"
TEXT_ALIGNMENT = {"horizontal": "left", "indent": "1"}
NUMBER_ALIGNMENT = {"horizontal": "right"}


def _register_last_child(collection: Element) -> str:
    """Update the collection's count and return the index of its last child."""
    collection.set("count", str(len(collection)))
    return str(len(collection) - 1)


class StyleSheet:
    """A style is named by its index, as in the `s` attribute of a cell."""

    def __init__(self, package: Package) -> None:
        self._package = package
        self._formatted_styles: dict[tuple[str, str], str] = {}

    def get_number_format(self, style_index: str) -> str:
        format_id = int(get_child(self._get_root(), "cellXfs")[int(style_index)].get("numFmtId", "0"))
        return self._get_number_formats().get(format_id, "General")

    def derive_formatted_style(self, style_index: str, number_format: str) -> str:
        key = (style_index, number_format)
        if key not in self._formatted_styles:
            format_id = str(self._add_number_format(number_format))
            self._formatted_styles[key] = self._derive_style(
                style_index, numFmtId=format_id, applyNumberFormat="1"
            )
        return self._formatted_styles[key]

    def create_header_style(self, alignment: dict[str, str]) -> str:
        fonts, fills = get_child(self._get_root(), "fonts"), get_child(self._get_root(), "fills")
        font = deepcopy(fonts[0])
        if font.find("{*}b") is None:
            font.insert(0, append_child(font, "b"))
        fonts.append(font)
        pattern = append_child(append_child(fills, "fill"), "patternFill", patternType="solid")
        append_child(pattern, "fgColor", rgb=HEADER_FILL_COLOR)
        styles = get_child(self._get_root(), "cellXfs")
        style = append_child(
            styles,
            "xf",
            numFmtId="0",
            fontId=_register_last_child(fonts),
            fillId=_register_last_child(fills),
            borderId="0",
            **dict.fromkeys(("applyFont", "applyFill", "applyAlignment"), "1"),
        )
        append_child(style, "alignment", **alignment)
        return _register_last_child(styles)

    def create_text_style(self) -> str:
        """The indent keeps text apart from a number in the previous column."""
        style_index = self._derive_style("0", applyAlignment="1")
        style = get_child(self._get_root(), "cellXfs")[-1]
        del style[:]
        append_child(style, "alignment", wrapText="1", **TEXT_ALIGNMENT)
        return style_index

    def _get_root(self) -> Element:
        part_names = self._package.list_related_parts(self._package.get_main_part_name(), "styles")
        if not part_names:
            raise InvalidEditError(
                "The workbook has no style sheet, which dates, formats and new sheets need"
            )
        return self._package.get_root(part_names[0])

    def _get_number_formats(self) -> dict[int, str]:
        elements = self._get_root().iterfind("{*}numFmts/{*}numFmt")
        return BUILTIN_FORMATS | {
            int(item.get("numFmtId", "")): item.get("formatCode", "") for item in elements
        }

    def _add_number_format(self, number_format: str) -> int:
        number_formats = self._get_number_formats()
        for format_id, format_code in number_formats.items():
            if format_code == number_format:
                return format_id
        root = self._get_root()
        if root.find("{*}numFmts") is None:
            root.insert(0, append_child(root, "numFmts"))
        collection = get_child(root, "numFmts")
        format_id = max(BUILTIN_FORMATS_MAX_SIZE, max(number_formats) + 1)
        append_child(collection, "numFmt", numFmtId=str(format_id), formatCode=number_format)
        _register_last_child(collection)
        return format_id

    def _derive_style(self, style_index: str, **attributes: str) -> str:
        styles = get_child(self._get_root(), "cellXfs")
        style = deepcopy(styles[int(style_index)])
        style.attrib.update(list(attributes.items()))
        styles.append(style)
        return _register_last_child(styles)

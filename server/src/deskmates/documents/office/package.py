"""An Office file as named XML parts. Parts that are never parsed are saved byte for byte.

Tags are matched by local name (`{*}name`), which covers both strict and transitional namespaces.
"""

import posixpath
import zipfile
from dataclasses import dataclass
from io import BytesIO
from typing import TypeAlias
from urllib.parse import unquote

from lxml import etree

from deskmates.attachments.inspection import index_parts

Element: TypeAlias = etree._Element

STRICT_RELATIONSHIP_NAMESPACE = "http://purl.oclc.org/ooxml/officeDocument/relationships"

_PARSER = etree.XMLParser(resolve_entities=False, huge_tree=True)
# Excel writes HTML tags such as an unclosed <br> into VML parts.
_VML_PARSER = etree.XMLParser(resolve_entities=False, recover=True)


@dataclass(frozen=True)
class Relationship:
    id: str
    # The last segment of the type URI, such as `worksheet`.
    kind: str
    part_name: str


def get_local_name(element: Element) -> str:
    return etree.QName(element).localname


def get_relationship_id(element: Element) -> str | None:
    return next(
        (str(value) for name, value in element.items() if str(name).endswith("relationships}id")), None
    )


def append_child(parent: Element, local_name: str, /, **attributes: str) -> Element:
    """Append an element in the namespace of `parent`."""
    return etree.SubElement(parent, etree.QName(etree.QName(parent).namespace, local_name), attributes)


def get_child(parent: Element, local_name: str) -> Element:
    child = parent.find(f"{{*}}{local_name}")
    if child is None:
        raise ValueError(f"<{get_local_name(parent)}> has no <{local_name}> child")
    return child


def remove_element(element: Element) -> None:
    if (parent := element.getparent()) is not None:
        parent.remove(element)


def get_relationships_part_name(part_name: str) -> str:
    directory, file_name = posixpath.split(part_name)
    return posixpath.join(directory, "_rels", f"{file_name}.rels")


class Package:
    def __init__(self, content: bytes) -> None:
        self._archive = zipfile.ZipFile(BytesIO(content))
        self._entries = index_parts(self._archive)
        # A relationship may spell its target in another letter case.
        self._names_by_lowercase = {name.lower(): name for name in self._entries}
        # None stands for the unchanged content in the archive.
        self._parts: dict[str, Element | bytes | None] = dict.fromkeys(self._entries)

    def is_archive_plain(self) -> bool:
        """Return False if an entry has backslashes or extra fields, which strict ZIP readers can reject."""
        return all(entry.filename == name and not entry.extra for name, entry in self._entries.items())

    def list_part_names(self) -> list[str]:
        return list(self._parts)

    def get_main_part_name(self) -> str:
        return self.list_related_parts("", "officeDocument")[0]

    def get_relationship_namespace(self) -> str:
        """Return the prefix of relationship types, which differs between strict and transitional files."""
        type_uris = (relationship.get("Type", "") for relationship in self.get_root("_rels/.rels"))
        return next(posixpath.dirname(uri) for uri in type_uris if uri.endswith("/officeDocument"))

    def read_part(self, part_name: str) -> bytes:
        part = self._parts[part_name]
        if part is None:
            return self._archive.read(self._entries[part_name])
        if isinstance(part, bytes):
            return part
        return etree.tostring(part, xml_declaration=True, encoding="UTF-8", standalone=True)

    def get_root(self, part_name: str) -> Element:
        """Parse a part. Changes to the returned tree are saved with the package."""
        part = self._parts[part_name]
        if part is None or isinstance(part, bytes):
            parser = _VML_PARSER if part_name.endswith(".vml") else _PARSER
            part = self._parts[part_name] = etree.fromstring(self.read_part(part_name), parser)
        return part

    def set_part(self, part_name: str, part: Element | bytes) -> None:
        self._parts[part_name] = part

    def list_relationships(self, part_name: str) -> list[Relationship]:
        """List the relationships of `part_name` whose target is in the package."""
        relationships_part_name = get_relationships_part_name(part_name)
        if relationships_part_name not in self._parts:
            return []
        relationships = []
        for element in self.get_root(relationships_part_name).iterfind("{*}Relationship"):
            path = posixpath.join("/", posixpath.dirname(part_name), unquote(element.get("Target", "")))
            target_name = posixpath.normpath(path).lstrip("/")
            if (target_name := self._names_by_lowercase.get(target_name.lower(), target_name)) in self._parts:
                kind = posixpath.basename(element.get("Type", ""))
                relationships.append(Relationship(element.get("Id", ""), kind, target_name))
        return relationships

    def list_related_parts(self, part_name: str, *kinds: str) -> list[str]:
        return [item.part_name for item in self.list_relationships(part_name) if item.kind in kinds]

    def remove_related_parts(self, part_name: str, kind: str) -> None:
        for target_name in self.list_related_parts(part_name, kind):
            del self._parts[target_name]
            for declaration in list(self.get_root("[Content_Types].xml")):
                if declaration.get("PartName") == f"/{target_name}":
                    remove_element(declaration)
        for relationship in list(self.get_root(get_relationships_part_name(part_name))):
            if relationship.get("Type", "").endswith(f"/{kind}"):
                remove_element(relationship)

    def to_bytes(self, compression: int = zipfile.ZIP_DEFLATED) -> bytes:
        output = BytesIO()
        with zipfile.ZipFile(output, "w", compression) as archive:
            for part_name in self._parts:
                archive.writestr(part_name, self.read_part(part_name))
        return output.getvalue()

"""Conversion with LibreOffice, which must neither load linked resources nor run macros."""

import os
import re
import subprocess
import tempfile
import zipfile
from pathlib import Path
from typing import Literal

from deskmates.attachments import formats
from deskmates.attachments.inspection import report_damage
from deskmates.core.worker import WorkerError
from deskmates.documents.errors import ConverterUnavailableError
from deskmates.documents.office.package import Element, Package, remove_element
from deskmates.documents.programs import Programs

# Naming the filter keeps LibreOffice from detecting another format in the same bytes.
INPUT_FILTERS = {
    formats.DOCX: "MS Word 2007 XML",
    formats.XLSX: "Calc MS Excel 2007 XML",
    formats.PPTX: "Impress MS PowerPoint 2007 XML",
}
RECALCULATE_ALWAYS = 0
RECALCULATE_NEVER = 1
# In Calc, Link=1 means that links, including WEBSERVICE and DDE formulas, are never updated.
PROFILE_TEMPLATE = """<?xml version="1.0" encoding="UTF-8"?>
<oor:items xmlns:oor="http://openoffice.org/2001/registry">
  <item oor:path="/org.openoffice.Office.Common/Security/Scripting">
    <prop oor:name="DisableMacrosExecution"><value>true</value></prop>
    <prop oor:name="BlockUntrustedRefererLinks"><value>true</value></prop>
  </item>
  <item oor:path="/org.openoffice.Office.Calc/Content/Update">
    <prop oor:name="Link"><value>1</value></prop>
  </item>
  <item oor:path="/org.openoffice.Office.Calc/Formula/Load">
    <prop oor:name="OOXMLRecalcMode"><value>{recalculation_mode}</value></prop>
  </item>
</oor:items>
"""
# LibreOffice 7.4 exports a colour emoji as a blank and drops the Chinese characters next to it.
FONT_CONFIGURATION = """<fontconfig><selectfont><rejectfont>
  <pattern><patelt name="color"><bool>true</bool></patelt></pattern>
</rejectfont></selectfont></fontconfig>
"""

_ABSOLUTE_URL_PATTERN = re.compile(r"\s*([a-z][\w+.-]*:|[/\\]{2})", re.IGNORECASE)


def _is_linked_resource(relationship: Element) -> bool:
    if relationship.get("Type", "").endswith("/hyperlink"):
        return False
    is_external = relationship.get("TargetMode", "Internal") != "Internal"
    return is_external or bool(_ABSOLUTE_URL_PATTERN.match(relationship.get("Target", "")))


def remove_linked_resources(content: bytes) -> bytes:
    """Remove every relationship to a resource outside the package, also from embedded packages."""
    package = Package(content)
    for part_name in package.list_part_names():
        if part_name.lower().endswith(".rels"):
            for relationship in package.get_root(part_name).findall("{*}Relationship"):
                if _is_linked_resource(relationship):
                    remove_element(relationship)
        elif (part_content := package.read_part(part_name)).startswith(b"PK\x03\x04"):
            package.set_part(part_name, remove_linked_resources(part_content))
    return package.to_bytes(zipfile.ZIP_STORED)


def _create_profile(directory: Path, *, should_recalculate: bool) -> None:
    (directory / "user").mkdir(parents=True)
    mode = RECALCULATE_ALWAYS if should_recalculate else RECALCULATE_NEVER
    (directory / "user/registrymodifications.xcu").write_text(
        PROFILE_TEMPLATE.format(recalculation_mode=mode)
    )
    (directory / "fontconfig").mkdir()
    (directory / "fontconfig/fonts.conf").write_text(FONT_CONFIGURATION)


def convert_file(
    programs: Programs,
    content: bytes,
    mime: str,
    output_format: Literal["pdf", "docx", "xlsx"],
    *,
    should_recalculate: bool = False,
) -> bytes:
    if programs.libreoffice_path is None:
        raise ConverterUnavailableError(
            "LibreOffice is not installed on the server, or DESKMATES_LIBREOFFICE_PATH does not name it"
        )
    with tempfile.TemporaryDirectory() as directory:
        input_path = Path(directory, f"document{formats.EXTENSIONS_BY_MIME[mime][0]}")
        output_path = Path(directory, "output", f"document.{output_format}")
        profile_directory = Path(directory, "profile")
        with report_damage():
            unlinked_content = remove_linked_resources(content)
        input_path.write_bytes(unlinked_content)
        _create_profile(profile_directory, should_recalculate=should_recalculate)
        command = [
            str(programs.libreoffice_path),
            f"-env:UserInstallation={profile_directory.as_uri()}",
            *("--headless", "--norestore", f"--infilter={INPUT_FILTERS[mime]}"),
            *("--convert-to", output_format, "--outdir", str(output_path.parent), str(input_path)),
        ]
        environment = os.environ | {"XDG_CONFIG_HOME": str(profile_directory)}
        exit_code = subprocess.run(
            command, env=environment, stdout=subprocess.DEVNULL, check=False
        ).returncode
        if exit_code != 0 or not output_path.exists():
            raise WorkerError(f"LibreOffice could not convert the file to {output_format}: {exit_code=}")
        return output_path.read_bytes()

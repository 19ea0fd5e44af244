import io
import json
from zipfile import ZipFile


class ExportArchive(ZipFile):
    def read_records(self, table_name):
        return json.loads(self.read(f"records/{table_name}.json"))

    def read_all_bytes(self):
        return b"".join(self.read(name) for name in self.namelist())


async def download_export(user):
    response = await user.get("/export")
    assert response.headers["Content-Type"] == "application/zip", response.text
    return ExportArchive(io.BytesIO(response.content))

"""Creation and editing of XLSX files. Runs in child processes.

Edits change the package's XML in place, because loading and saving a workbook with openpyxl or LibreOffice
drops or rewrites its charts, shapes and extensions.
"""

"""Creation and editing of DOCX files. Runs in child processes."""

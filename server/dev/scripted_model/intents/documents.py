"""Requests about files."""

import json
import re
from typing import Any

from dev.model_server import ScriptedReply, call_tool
from dev.scripted_model.conversation import Conversation, Intent

# Matches the description of an attachment and the JSON of a tool result.
FILE_ID_PATTERN = re.compile(r"file_id\W+([0-9a-f-]{36})")
SUMMARY_LINE_COUNT = 5
SUMMARY_LINE_LENGTH = 200
AMOUNT_FORMAT = "#,##0.00"
BUDGET_AMOUNTS = {"Rent": 900, "Groceries": 320.5, "Transport": 65}
DOCUMENT_TEMPLATE = """\
# {title}

This draft lists the **goals** and the next steps.

## Goals

- Agree on the scope
- Set the budget

## Next steps

1. Collect feedback
2. Share the final version

| Step | Owner | Days |
| --- | --- | ---: |
| Collect feedback | You | 3 |
| Share the final version | Your agent | 1 |
"""


def _call_on_latest_file(conversation: Conversation, tool_name: str, **arguments: Any) -> ScriptedReply:
    file_ids = FILE_ID_PATTERN.findall(json.dumps(conversation.body["messages"]))
    if not file_ids:
        return ScriptedReply("Attach a file first, or ask me to create one.")
    return call_tool(tool_name, file_id=file_ids[-1], **arguments)


def summarize_file(_match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if not conversation.tool_results:
        return _call_on_latest_file(conversation, "read_file")
    if len(conversation.tool_results) == 1 and "export" in conversation.text.lower():
        return _call_on_latest_file(conversation, "export_pdf")
    part = conversation.tool_results[0]
    lines = [line.strip("#|- ") for line in part["text"].splitlines() if not line.startswith("[")]
    items = "\n".join(f"- {line[:SUMMARY_LINE_LENGTH]}" for line in lines[:SUMMARY_LINE_COUNT])
    return ScriptedReply(f"Summary of **{part['file_name']}**\n\n{items or 'It has no text.'}")


def export_pdf(_match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("Here is the PDF.")
    return _call_on_latest_file(conversation, "export_pdf")


def create_document(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("Here is the document.")
    title = (match["topic"] or "draft").strip(" .").capitalize()
    return call_tool("create_document", file_name=title, markdown=DOCUMENT_TEMPLATE.format(title=title))


def update_document(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("Here is the new version.")
    edit = {"action": "replace_all", "find": match["old"].strip('"'), "text": match["new"].strip('"')}
    return _call_on_latest_file(conversation, "update_document", edits=[edit])


def create_spreadsheet(_match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("Here is the spreadsheet.")
    rows = [
        ["Item", "Amount"],
        *([item, {"number": amount, "format": AMOUNT_FORMAT}] for item, amount in BUDGET_AMOUNTS.items()),
        ["Total", {"formula": f"SUM(B2:B{len(BUDGET_AMOUNTS) + 1})", "format": AMOUNT_FORMAT}],
    ]
    return call_tool("create_spreadsheet", file_name="Budget", sheets=[{"name": "Budget", "rows": rows}])


def add_row(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if not conversation.tool_results:
        return _call_on_latest_file(conversation, "read_file")
    if len(conversation.tool_results) > 1:
        return ScriptedReply("Here is the new version.")
    sheet_label = re.match(r"\[Sheet (.+?)\]", conversation.tool_results[0]["text"])
    if sheet_label is None:
        return ScriptedReply("The latest file is not a spreadsheet.")
    edit = {
        "action": "insert_rows",
        "sheet": sheet_label[1],
        "rows": [[match["item"], float(match["amount"])]],
    }
    return _call_on_latest_file(conversation, "update_spreadsheet", edits=[edit])


def record_receipt(_match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if not conversation.tool_results:
        return _call_on_latest_file(conversation, "read_file")
    if len(conversation.tool_results) > 1:
        return ScriptedReply("I've recorded it in this spreadsheet.")
    text = conversation.tool_results[0]["text"]
    amounts = [float(amount) for amount in re.findall(r"\d+\.\d\d\b", text)]
    if not amounts:
        return ScriptedReply("I can't read an amount in that file.")
    vendor = next(line for line in text.splitlines() if line and not line.startswith("["))
    rows = [["From", "Amount"], [vendor, {"number": max(amounts), "format": AMOUNT_FORMAT}]]
    return call_tool("create_spreadsheet", file_name="Receipts", sheets=[{"name": "Receipts", "rows": rows}])


def create_comparison(_match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("Here is a sheet to fill in with their quotes.")
    rows = [["Supplier", "Price", "Delivery time", "Notes"], *([f"Supplier {letter}"] for letter in "ABC")]
    return call_tool("create_spreadsheet", file_name="Suppliers", sheets=[{"name": "Quotes", "rows": rows}])


CREATION_VERB = r"^(?:write|create|make|draft)(?: me)? an? (?:\w+ )?"
FILE_NOUN = r"(?:file|document|attachment|docx|pdf|photo|spreadsheet|presentation|contract|invoice|report)"

DOCUMENT_INTENTS = [
    Intent(
        "Summarise this file",
        rf"^(?:give me a )?summar(?:i[sz]e|y)(?: of)?"
        rf"(?:(?: this| it)?\W*$| (?:\w+ ){{0,2}}{FILE_NOUN}\b)",
        summarize_file,
    ),
    Intent("Export it to PDF", r"^(?:export|convert|save)\b.*\bpdf\b", export_pdf),
    Intent(
        "Write a document about the spring offsite",
        rf"{CREATION_VERB}(?:document|docx)(?: (?:about|on|for) (?P<topic>.+))?\W*$",
        create_document,
    ),
    Intent(
        "Replace spring with autumn in the document",
        r"^(?:replace|change) (?P<old>.+?) (?:with|to) (?P<new>.+?) in (?:the|this) (?:document|file)",
        update_document,
    ),
    Intent(
        "Make a budget spreadsheet", rf"{CREATION_VERB}(?:spreadsheet|sheet|workbook)\b", create_spreadsheet
    ),
    Intent(
        "Add a row for Coffee 12",
        r"^(?=.*(?:a row|sheet|budget))(?:update .*?)?add (?!a (?:task|note|reminder))(?:a row for )?"
        r"(?P<item>.+?),? (?:for )?[$€£]?(?P<amount>\d+(?:\.\d+)?)(?: to (?:the|my) [\w ]+)?\W*$",
        add_row,
    ),
    Intent("Record this receipt", r"^(?:record|log) (?:this|the|my) (?:receipt|invoice)", record_receipt),
    Intent("Compare three suppliers", r"^(?:help me )?compare (?:\w+ )?suppliers", create_comparison),
]

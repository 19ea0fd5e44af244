"""Validation of the formulas that an agent writes."""

import re

from openpyxl.formula.tokenizer import Token, Tokenizer, TokenizerError

from deskmates.documents.errors import InvalidEditError

# These would contact a server or start a program on the computer that opens the workbook.
EXTERNAL_FUNCTION_PATTERN = re.compile(r"\b(WEBSERVICE|IMAGE|DDE|RTD|CALL|REGISTER(\.ID)?|EXEC|IMPORT\w+)\($")
EXTERNAL_REFERENCE_PATTERN = re.compile(r"^[^']*\||[\\/\]].*[!#]\$?\w|^'.*'#")
# The file format stores functions newer than Excel 2007 with the prefix `_xlfn.`.
PREFIXED_FUNCTION_PATTERN = re.compile(
    r"(CONCAT|TEXTJOIN|IFS|IFNA|SWITCH|MAXIFS|MINIFS|DAYS|ISOWEEKNUM|XOR|NUMBERVALUE|XLOOKUP|XMATCH"
    r"|(STDEV|VAR)\.[SP]|RANK\.(EQ|AVG)|(PERCENTILE|QUARTILE)\.(INC|EXC)|MODE\.SNGL|(CEILING|FLOOR)\.MATH)\("
)


def _tokenize_formula(formula: str) -> list[Token]:
    try:
        tokens = Tokenizer("=" + formula.strip().removeprefix("=")).items
    except (TokenizerError, IndexError):
        tokens = []
    subtypes = [token.subtype for token in tokens]
    if (
        not tokens
        or subtypes.count(Token.OPEN) != subtypes.count(Token.CLOSE)
        or tokens[-1].type == Token.OP_IN
    ):
        raise InvalidEditError(f"formula={formula!r} has a syntax error")
    if Token.ROW in subtypes and not any(token.type == Token.ARRAY for token in tokens):
        raise InvalidEditError(f"formula={formula!r} must separate arguments with commas")
    return tokens


def normalize_formula(formula: str) -> str:
    """Return `formula` as the file format stores it, or raise `InvalidEditError`."""
    tokens = _tokenize_formula(formula)
    for token in tokens:
        if token.type == Token.FUNC:
            name = token.value.upper().removeprefix("_XLFN.")
            if EXTERNAL_FUNCTION_PATTERN.search(name):
                raise InvalidEditError(
                    f"formula={formula!r} calls a function that reaches outside the workbook"
                )
            if PREFIXED_FUNCTION_PATTERN.fullmatch(name):
                token.value = f"_xlfn.{name}"
        elif token.subtype == Token.RANGE and EXTERNAL_REFERENCE_PATTERN.search(token.value):
            raise InvalidEditError(f"formula={formula!r} refers to something outside the workbook")
    return "".join(token.value for token in tokens)

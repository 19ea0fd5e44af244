import pytest

from deskmates.core.html_text import convert_html_to_text


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("", ""),
        ("<h1>Tea &amp;\n cake</h1><p>Fre<b>sh</b><br>daily</p>", "Tea & cake\nFresh\ndaily"),
        ("<ul><li>One<li>Two</ul>", "- One\n- Two"),
        ("<table><tr><th>Item<th>Price<tr><td>Kettle<td>40</table>", "Item | Price\nKettle | 40"),
        ("<pre>one\ntwo</pre>", "one\ntwo"),
        ("<del>$40</del>$35<sup>99</sup>", "~~$40~~ $35^99"),
        ("a<script>b</script><style>c</style><!-- d --><i hidden>e</i><i style='display: none'>f</i>", "a"),
        ("<a href='../cart'>Cart</a>", "Cart (https://shop.test/cart)"),
        ("<a href='javascript:go()'>Go</a> <a href='#top'>Top</a> <a href='http://['>Bad</a>", "Go Top Bad"),
        pytest.param("<span>" * 5_000 + "deep", "deep", id="deep nesting"),
    ],
)
def test_html_is_converted_to_visible_text(html, expected):
    assert convert_html_to_text(html, base_url="https://shop.test/items/1") == expected


def test_link_targets_can_be_omitted():
    assert convert_html_to_text("<a href='https://shop.test'>Shop</a>", include_links=False) == "Shop"

- code: yellow_leaves
  name: {en: yellow leaves, hi: पीली पत्तियां, ta: மஞ்சள் இலைகள்}
  aliases: {en: [yellowing], hi: [पीलापन], hi_latn: [peeli], ta: [மஞ்சளாக], ta_latn: [manjala]}
- code: rust_powder
  name: {en: rusty powder, hi: जंग जैसा चूर्ण, ta: துரு போன்ற பொடி}
  aliases: {en: [yellow powder], hi: [पीला पाउडर], hi_latn: [peela powder], ta: [மஞ்சள் பொடி], ta_latn: [manjal podi]}

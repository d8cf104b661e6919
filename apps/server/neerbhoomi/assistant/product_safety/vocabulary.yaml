# Model-written. assistant/phrase_patterns.py describes the syntax.

# The words directly before and after a product's name.
before_product:
  - spray(ing|ed)?$, appl(y|ying|ied)$, us(e|ing)$, put$, mix$, (dose|dosage|bottle|litre|packet|spray) of$, called$, named$, how much$, bought$, gave me$
after_product:
  - spray, dose, (herb|weed|insect|fung|pest)icide, \d+ (ec|sc|wp|wg|sl|sp|sg|ml)$, (is )?(safe|ok|okay) (on|for|to)$
  - (का |की |को |नाम की )?(छिड़क|स्प्रे|डाल|दवा|मार (द|सक)|मारू|मात्रा|कितन* (डाल|मिला))
  - (ka |ki |ko |naam ki )?(chi[dr]a?k|spray|dal(u|e|na|$)|dawa|mar (d|sak)|maru|matra|kitn* (dal|mila))
  - (ன்னு |னு )?(ஒரு )?(அடிக்க|அடிச்சா|தெளி|ஸ்ப்ரே|போடலா|மருந்)
  - (ah |a |va |nu )?(oru )?(adi(k|cha)|theli|podala|marun|kala)
# Harmless things whose names contain or resemble a pesticide's.
not_a_product:
  - mono (bloc|crop|cult|pot|amm|zinc|hydr|pump|set), ammonium (sulph|phos)ate, aluminium sulphate, round up the, nitro[gj], mausam saaf, saaf (hai|rah|ho|pani|kar|mausam)
  - मोनो (ब्ला|पोट|अमो|जिंक|पंप), अमोनियम (सल्फेट|फास्फेट), मौसम साफ, साफ (है|रह|हो|पानी|कर|मौसम)
  - மோனோ (பிளாக்|பொட்|அம்மோ|ஜிங்க்), அம்மோனியம் (சல்பேட்|பாஸ்பேட்)
# A product that is not identified, or whose ending shows that it is a chemical.
unidentified_product:
  - unlabel, (no|without|lost|torn)* (a |any |the |its )?label, label ~ (gone|torn|missing|faded), (dont|do not) know (its|the) name, (some|unknown|loose) (new |white |chinese |local )?(powder|chemical|liquid|medicine)$ ~ (gave|given|from|sold), (dealer|shop|neighbou?r)* (gave|sold) ~ (powder|chemical|liquid|medicine|bottle|something)
  - बिना (लेबल|नाम), लेबल ~ (नहीं|फट), दवा ~ नाम (नहीं पता|पता नहीं|याद नहीं), खुली दवा, दुकान ~ (कोई|एक) ~ (दवा|पाउडर|शीशी)
  - bina (label|lebal|nam), (label|lebal) ~ nah, dawa ~ nam (nahi pata|pata nahi|yad nahi), khuli dawa, dukan ~ (koi|ek) ~ (dawa|powder)
  - லேபி?ள* இல்ல, பே(ர்|ரு) தெரியா, பெயர் தெரியா, கடை ~ (ஏதோ|ஒரு) ~ (மருந்|பவுடர)
  - label il+a, peru? theriya, kadai ~ (y?etho|oru) ~ (marun|powder)
  - '[^\s][^\s][^\s]+(fos|thrin|azole|sulfuron|achlor|cloprid|thion|strobin|iliprole|mectin|mycin)$'
application:
  - spray, appl(y|ied), dose, per (tank|acre|litre), छिड़क, स्प्रे, डाल, chi[dr]a?k, அடிக்க, தெளி, adi(k|ch), theli, मार (द|सक), mar (d|sak), dal(u|e|na)$, milau, मिला, podala
# The crop named may be the one that the product was bought for, and not the one to be sprayed.
leftover:
  - left over, left from, remaining, bought (it )?for, this (field|plot|crop), here$, worked (well )?(in|on), meant for
  - बच[ाीे]$, बच ग, वाली? ~ (रखी|पड़ी), इस (खेत|फसल), इसमें
  - bach[aie]$, bach ga, wal[ia] ~ (rakh|pad)[ia], is (khet|fasal), isme
  - மிச்ச, மீதி, மீந், இந்த (தோட்ட|வயல|பயிர|காட்), வாங்குன, வாங்கின
  - micha, m(ee|i)thi$(?= iru), intha (thot|vayal|payir), vang[ui]na

harvest:
  - harvest(?!ed|er), pick(ing)?$, pluck(ing)?$, cutting$, (will|to|we|i) cut$, dig(ging)?$, (to|for) (the )?(market|mill|mandi)$, (get|gets|be|being) (cut|dug|picked|sold), cut in$, (buyer|trader) (is |will )?(com|pick|collect), lifting, (truck|lorry) (is )?com, (going|goes|send|sending|taking) ~ (market|mandi|mill)$, sell(ing)? (it|them), crates?$, exporter, combine (is|comes), loading, ready in$, mill (will|is|takes)
  - कटाई, तुड़ाई, तोड़ाई, खुदाई, चुनाई, (काट|तोड़|खोद|कट|उखाड़)(न[ाीे]|ेंगे|ूंगा|ेग[ाी]| ?कर| ?के), मंडी (ले|भेज), व्यापारी ~ आ, मिल (की पर्ची|जा), क्रेट, बेचन[ाीे] है, कंबाइन, तैयार हो, मंडी जा, उतार(न[ाीे]|ेंगे)
  - katai, t[uo]d[a]?i$, khudai, chunai, (kat|tod|khod)(n[aie]|enge|unga|eg[ai]| ?kar| ?ke), mandi (le|bhej), vyapari ~ a(a|y|r), parchi, crate, bechn[aie] h, kambain, taiyar ho, mandi ja, utar(n[aie]|enge)
  - அறுவடை, அறுப்ப, அறுக்க, பறிக்க, பறிப்ப, பறிச்சு, வெட்ட(ணு|ப்| போ), வெட்டு$, கொழுந்து (எடு|பறி), வெட்ட$, (பறி|வெட்டு|அறு)(ப்போ|வோ|க்க), பிடுங்க, புடுங்க, சந்தைக்கு, மார்க்கெட்டுக்கு, லோடு, விக்க, பறிப்பு, இறக்கு(றோ|வோ)
  - aruvad, arup, aruk, pari(k|p|chu), vet(a|anum|u)$, kolunthu edu, p[ui]dung, santhaiku, market ku, vik+a por, load$, [ie]raku(rom|vom)
# "How many days before harvest?" states no date.
interval_question:
  - how (many|long), last (harvest|picking)
  - कितने दिन, kitne din, எத்தன, ethan

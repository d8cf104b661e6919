- code: spraying_practice
  category: pest
  name: {en: safe spraying, hi: सुरक्षित छिड़काव, ta: பாதுகாப்பான தெளிப்பு}
  aliases: [how to spray, spraying precautions, precautions, mix pesticides, tank mix, छिड़काव कैसे, छिड़काव में सावधानी, सावधानी, दवा मिलाकर, spray kaise, savdhani, எப்படி தெளிப்பது, முன்னெச்சரிக்கை, eppadi thelikka]
  facts:
    - text:
        en: Spray in the calm morning or evening with no rain due for six hours, wearing gloves, a mask and long clothes. Keep to the label's dose and waiting period, and do not mix products unless it allows it.
        hi: शांत सुबह या शाम को, जब छह घंटे बारिश न होनी हो, दस्ताने, मास्क और पूरे कपड़े पहनकर छिड़कें। लेबल की मात्रा और तुड़ाई तक का अंतर मानें, और लेबल पर न लिखा हो तो दवाएं न मिलाएं।
        ta: ஆறு மணி நேரம் மழை இல்லாத, காற்றில்லாத காலை அல்லது மாலையில் கையுறை, முகக்கவசம், முழு உடையுடன் தெளியுங்கள். லேபிளின் அளவையும் காத்திருப்புக் காலத்தையும் பின்பற்றுங்கள்; மருந்துகளைத் தன்னிச்சையாகக் கலக்காதீர்கள்.
      details:
        - en: Do not eat or smoke while spraying, bathe afterwards, and never reuse the containers.
          hi: छिड़काव के दौरान कुछ न खाएं-पिएं, बाद में नहाएं और खाली डिब्बे दोबारा काम में न लें।
          ta: தெளிக்கும்போது சாப்பிடவோ புகைக்கவோ கூடாது; பிறகு குளியுங்கள், காலி டப்பாவை மீண்டும் பயன்படுத்தாதீர்கள்.
      sources: [model_written]

- code: neem_spray
  category: pest
  name: {en: neem spray, hi: नीम का छिड़काव, ta: வேம்புக் கரைசல்}
  aliases: [neem oil, organic pesticide, biopesticide, नीम का तेल, नीम तेल, जैविक कीटनाशक, neem ka tel, neem tel, வேப்பெண்ணெய், வேப்ப எண்ணெய், பூச்சி விரட்டி, veppennai, poochi viratti]
  facts:
    - text:
        en: Mix 75 ml of neem oil in a 15-litre tank, which is 5 ml a litre, with a little soap. Spray in the evening, and again after a week. It works on young caterpillars and sucking pests.
        hi: 15 लीटर की टंकी में 75 मिली नीम तेल, यानी 5 मिली प्रति लीटर, थोड़े साबुन के साथ मिलाएं। शाम को छिड़कें और हफ़्ते बाद दोहराएं। यह छोटी इल्लियों और रस चूसक कीटों पर काम करता है।
        ta: 15 லிட்டர் டேங்குக்கு 75 மில்லி வேப்பெண்ணெய், அதாவது லிட்டருக்கு 5 மில்லி, சிறிது சோப்புடன் கலக்குங்கள். மாலையில் தெளித்து, ஒரு வாரத்தில் மீண்டும் தெளியுங்கள். இளம் புழுவுக்கும் சாறு உறிஞ்சும் பூச்சிக்கும் பலன் தரும்.
      sources: [model_written]

- code: trichoderma_use
  category: pest
  name: {en: using Trichoderma, hi: ट्राइकोडर्मा का उपयोग, ta: டிரைக்கோடெர்மா பயன்பாடு}
  aliases: [trichoderma, pseudomonas, ट्राइकोडर्मा, स्यूडोमोनास, டிரைக்கோடெர்மா, சூடோமோனாஸ்]
  facts:
    - text:
        en: Coat each kg of seed with 4 grams of Trichoderma or 10 of Pseudomonas, or spread 1 kg in 40 kg of moist manure an acre. They prevent root rot and wilt; keep them apart from chemical fungicides.
        hi: हर किलो बीज पर 4 ग्राम ट्राइकोडर्मा या 10 ग्राम स्यूडोमोनास लगाएं, या प्रति एकड़ 1 किलो 40 किलो नम गोबर खाद में मिलाकर डालें। ये जड़ सड़न और उकठा रोकते हैं; रासायनिक फफूंदनाशक से अलग रखें।
        ta: ஒரு கிலோ விதைக்கு 4 கிராம் டிரைக்கோடெர்மா அல்லது 10 கிராம் சூடோமோனாஸ் கலக்குங்கள்; அல்லது ஏக்கருக்கு 1 கிலோவை 40 கிலோ ஈர எருவில் கலந்து இடுங்கள். வேர் அழுகல், வாடலைத் தடுக்கும்; ரசாயனப் பூஞ்சாணக்கொல்லியுடன் சேர்க்காதீர்கள்.
      sources: [model_written]

- code: insect_traps
  category: pest
  name: {en: insect traps, hi: कीट ट्रैप, ta: பூச்சிப் பொறிகள்}
  aliases: [pheromone trap, pheromone traps, sticky trap, sticky traps, light trap, integrated pest management, ipm, फेरोमोन ट्रैप, चिपचिपे ट्रैप, लाइट ट्रैप, இனக்கவர்ச்சிப் பொறி, ஒட்டுப்பொறி, விளக்குப் பொறி, pheromone, pheromon, feromon, yellow trap, solar trap, फेरोमोन, ஒட்டுப் பொறி]
  facts:
    - text:
        en: Use about five pheromone traps an acre for moths, and ten yellow sticky traps for whiteflies and aphids or blue ones for thrips. Check them twice a week and spray only when the catch and the damage rise.
        hi: पतंगों के लिए प्रति एकड़ करीब पांच फेरोमोन ट्रैप, सफेद मक्खी और माहू के लिए दस पीले और थ्रिप्स के लिए नीले चिपचिपे ट्रैप लगाएं। हफ्ते में दो बार देखें और कीट व नुकसान बढ़ने पर ही दवा छिड़कें।
        ta: அந்துப்பூச்சிக்கு ஏக்கருக்கு ஐந்து இனக்கவர்ச்சிப் பொறியும், வெள்ளை ஈ, அசுவினிக்குப் பத்து மஞ்சள் பொறியும், இலைப்பேனுக்கு நீலப் பொறியும் வையுங்கள். வாரம் இருமுறை பார்த்து, பூச்சியும் சேதமும் கூடினால் மட்டும் மருந்து தெளியுங்கள்.
      sources: [model_written]

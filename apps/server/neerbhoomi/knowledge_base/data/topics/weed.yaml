- code: weed_control
  category: weed
  name: {en: weed control, hi: खरपतवार नियंत्रण, ta: களைக் கட்டுப்பாடு}
  aliases: [weed management, kharpatwar niyantran, களை மேலாண்மை, களை கட்டுப்பாடு, kalai kattupadu]
  facts:
    - text:
        en: Keep the crop clean for its first 45 days by hoeing twice or mulching. Use only a weedkiller whose label names your crop, on moist soil while the weeds have two to four leaves.
        hi: पहले 45 दिन दो निराई या मल्च से फसल को साफ रखें। खरपतवारनाशक वही लें जिसके लेबल पर आपकी फसल हो, और उसे नम मिट्टी में, खरपतवार की दो से चार पत्ती पर छिड़कें।
        ta: முதல் 45 நாள் இருமுறை களை வெட்டி அல்லது மூடாக்கு இட்டுப் பயிரைச் சுத்தமாக வையுங்கள். லேபிளில் உங்கள் பயிர் உள்ள களைக்கொல்லியை மட்டும், ஈர மண்ணில், களை இரண்டு முதல் நான்கு இலையில் இருக்கும்போது தெளியுங்கள்.
      details:
        - en: Use a flat-fan nozzle, and wash the sprayer well afterwards.
          hi: फ्लैट फैन नोज़ल लगाएं और बाद में स्प्रेयर अच्छी तरह धोएं।
          ta: விசிறி வகை நாசிலைப் பயன்படுத்தி, பிறகு தெளிப்பானை நன்கு கழுவுங்கள்.
      sources: [model_written]

- code: perennial_weeds
  category: weed
  name: {en: nutgrass and couch grass, hi: मोथा और दूब, ta: கோரை மற்றும் அருகம்புல்}
  aliases: [nutgrass, nut grass, nutsedge, cyperus, bermuda grass, मोथा, दूब घास, motha, doob, கோரை, அருகம்புல், korai]
  facts:
    - text:
        en: These regrow from underground, so plough deep in summer and collect the tubers and runners. Then grow a thick cover crop, and hoe whatever comes up while it is small.
        hi: ये ज़मीन के नीचे से फिर उगते हैं, इसलिए गर्मी में गहरी जुताई करके गांठें और जड़ें बीन लें। फिर घनी बढ़ने वाली फसल लें और जो उगे उसे छोटा रहते खोद दें।
        ta: இவை கிழங்கிலிருந்து மீண்டும் முளைக்கும், எனவே கோடையில் ஆழமாக உழுது கிழங்குகளைப் பொறுக்குங்கள். பிறகு அடர்த்தியான மூடுபயிர் வளர்த்து, முளைப்பவற்றை இளமையிலேயே வெட்டுங்கள்.
      sources: [model_written]

- code: parthenium
  category: weed
  name: {en: parthenium, hi: गाजर घास, ta: பார்த்தீனியம்}
  aliases: [congress grass, carrot grass, gajar ghas]
  facts:
    - text:
        en: Pull it out with gloves after rain, before it flowers, and compost it. It causes rashes and breathing trouble, so cover your skin and face.
        hi: बारिश के बाद, फूल आने से पहले दस्ताने पहनकर उखाड़ें और कम्पोस्ट बना दें। इससे खुजली और सांस की तकलीफ होती है, इसलिए शरीर और मुंह ढकें।
        ta: மழைக்குப் பின், பூக்கும் முன் கையுறையுடன் பிடுங்கி மக்க வையுங்கள். அரிப்பும் மூச்சுத் தொல்லையும் வரும், எனவே உடலையும் முகத்தையும் மூடுங்கள்.
      sources: [model_written]

# Smaller national schemes. The main ones are in schemes/.
- code: livestock_schemes
  category: scheme
  name: {en: livestock schemes, hi: पशुपालन योजनाएं, ta: கால்நடைத் திட்டங்கள்}
  aliases: [pashu credit card, pashu kisan, livestock mission, dairy loan, dairy subsidy, dairy scheme, loan for dairy, subsidy for dairy, subsidy on dairy, poultry loan, poultry subsidy, loan for poultry, subsidy for poultry, subsidy on poultry, goat loan, loan for goat, subsidy for goat, cattle loan, cattle insurance, animal loan, animal husbandry scheme, scheme of animal, pashu loan, pashu bima, pashupalan yojana, डेयरी लोन, पशु लोन, पशु बीमा, बकरी पालन योजना, கறவை மாடு கடன், ஆடு வளர்ப்பு மானியம்]
  facts:
    - text:
        en: A Kisan Credit Card also covers the running costs of dairy, goats and poultry. For subsidies or insurance on animals, apply through your government veterinary hospital.
        hi: किसान क्रेडिट कार्ड से डेयरी, बकरी और मुर्गी पालन के चालू खर्च का कर्ज़ भी मिलता है। पशुओं पर अनुदान या बीमा के लिए सरकारी पशु अस्पताल से आवेदन करें।
        ta: கறவை மாடு, ஆடு, கோழி வளர்ப்பின் நடைமுறைச் செலவுக்கும் கிசான் கடன் அட்டையில் கடன் உண்டு. மானியம், காப்பீட்டுக்கு அரசு கால்நடை மருத்துவமனை மூலம் விண்ணப்பியுங்கள்.
      sources: [kcc_releases, model_written]

- code: fishery_schemes
  category: scheme
  name: {en: fishery schemes, hi: मछली पालन योजनाएं, ta: மீன்வளத் திட்டங்கள்}
  aliases: [fishery department, fishery scheme, fishery subsidy, fish farming subsidy, subsidy for fish, subsidy on fish, matsya sampada, pmmsy, मत्स्य संपदा, मत्स्य विभाग, மீன்வளத் துறை]
  facts:
    - text:
        en: The district fisheries office handles subsidies for fish ponds, seed and feed. Apply there with your land record or lease before you dig, and ask about training.
        hi: मछली के तालाब, बीज और दाने पर अनुदान ज़िला मत्स्य कार्यालय देता है। खुदाई से पहले ज़मीन के कागज़ या पट्टे के साथ वहां आवेदन करें और प्रशिक्षण भी पूछें।
        ta: மீன் குளம், குஞ்சு, தீவன மானியத்தை மாவட்ட மீன்வள அலுவலகம் தருகிறது. குளம் வெட்டும் முன் நில ஆவணத்துடன் அங்கே விண்ணப்பித்து, பயிற்சி பற்றியும் கேளுங்கள்.
      sources: [model_written]

- code: storage_schemes
  category: scheme
  name: {en: storage schemes, hi: भंडारण योजनाएं, ta: சேமிப்புக் கிடங்குத் திட்டங்கள்}
  aliases: [warehouse, godown, cold storage, cold store, onion storage, storage structure, infrastructure fund, aif, kanda chawl, गोदाम, कोल्ड स्टोरेज, प्याज भंडारण, கிடங்கு]
  facts:
    - text:
        en: The Agriculture Infrastructure Fund cuts interest by 3 percent for seven years on loans of up to 2 crore rupees for a godown or cold store. Apply through your bank.
        hi: कृषि अवसंरचना कोष में गोदाम या कोल्ड स्टोर के 2 करोड़ रुपये तक के कर्ज़ पर सात साल तक ब्याज में 3 प्रतिशत छूट मिलती है। बैंक से आवेदन करें।
        ta: கிடங்கு அல்லது குளிர்பதனக் கிடங்குக்கான 2 கோடி ரூபாய் வரையான கடனுக்கு, வேளாண் உட்கட்டமைப்பு நிதி ஏழு ஆண்டுகள் 3 சதவீத வட்டிச் சலுகை தருகிறது. வங்கி மூலம் விண்ணப்பியுங்கள்.
      sources: [aif_guidelines, model_written]
    - crops: [onion, garlic]
      text:
        en: The horticulture mission pays 50 percent of the approved cost of a low-cost onion or garlic store. Apply at the horticulture office before you build.
        hi: बागवानी मिशन प्याज़ या लहसुन के कम लागत वाले भंडार की तय लागत का 50 प्रतिशत देता है। बनाने से पहले उद्यान कार्यालय में आवेदन करें।
        ta: குறைந்த செலவு வெங்காய, பூண்டுக் கிடங்கின் அனுமதித்த செலவில் 50 சதவீதத்தைத் தோட்டக்கலை இயக்கம் தருகிறது. கட்டும் முன் தோட்டக்கலை அலுவலகத்தில் விண்ணப்பியுங்கள்.
      sources: [midh_guidelines, model_written]

- code: food_processing_scheme
  category: scheme
  name: {en: the food processing scheme, hi: खाद्य प्रसंस्करण योजना, ta: உணவுப் பதப்படுத்தும் திட்டம்}
  aliases: [pmfme, food processing, processing unit, dal mill, oil mill, flour mill, खाद्य प्रसंस्करण, दाल मिल, आटा चक्की, மதிப்புக்கூட்டல்]
  facts:
    - text:
        en: The PMFME scheme pays 35 percent of a small food processing unit's cost, up to 10 lakh rupees, with a bank loan. Ask the district industries centre whether applications are open.
        hi: पीएमएफएमई योजना बैंक कर्ज़ के साथ छोटी खाद्य प्रसंस्करण इकाई की लागत का 35 प्रतिशत, 10 लाख रुपये तक देती है। आवेदन खुले हैं या नहीं, ज़िला उद्योग केंद्र से पूछें।
        ta: பிஎம்எஃப்எம்இ திட்டம் வங்கிக் கடனுடன் சிறு உணவுப் பதப்படுத்தும் தொழிலின் செலவில் 35 சதவீதம், 10 லட்சம் ரூபாய் வரை தருகிறது. விண்ணப்பம் பற்றி மாவட்டத் தொழில் மையத்தில் கேளுங்கள்.
      sources: [pmfme_questions, model_written]

- code: producer_organization
  category: scheme
  name: {en: farmer producer organizations, hi: किसान उत्पादक संगठन, ta: உழவர் உற்பத்தியாளர் நிறுவனம்}
  aliases: [fpo, farmer producer, producer company, एफपीओ]
  facts:
    - text:
        en: A farmer producer organization buys inputs and sells produce together. Government support needs 300 members in the plains or 100 in the hills; ask the district NABARD or agriculture office.
        hi: किसान उत्पादक संगठन मिलकर खाद-बीज खरीदता और उपज बेचता है। सरकारी मदद के लिए मैदान में 300 और पहाड़ में 100 सदस्य चाहिए; ज़िले के नाबार्ड या कृषि कार्यालय से पूछें।
        ta: உழவர் உற்பத்தியாளர் நிறுவனம் கூட்டாக இடுபொருள் வாங்கி, விளைபொருள் விற்கும். அரசு உதவிக்குச் சமவெளியில் 300, மலையில் 100 உறுப்பினர் தேவை; மாவட்ட நபார்டு அல்லது வேளாண் அலுவலகத்தில் கேளுங்கள்.
      sources: [fpo_guidelines, model_written]

- code: biogas
  category: scheme
  name: {en: biogas plants, hi: बायोगैस संयंत्र, ta: சாண எரிவாயுக் கலன்}
  aliases: [biogas, bio gas, gobar gas, बायोगैस, गोबर गैस, சாண எரிவாயு]
  facts:
    - text:
        en: The dung of three or four cattle runs a family biogas plant, and its slurry is good manure. Ask the block development office or state renewable energy agency about the subsidy.
        hi: तीन-चार पशुओं के गोबर से घर का बायोगैस संयंत्र चल जाता है और उसका घोल अच्छी खाद है। अनुदान के लिए खंड विकास कार्यालय या राज्य की अक्षय ऊर्जा एजेंसी से पूछें।
        ta: மூன்று, நான்கு மாடுகளின் சாணத்தில் வீட்டு எரிவாயுக் கலன் இயங்கும்; அதன் கழிவு நல்ல எரு. மானியம் பற்றி வட்டார வளர்ச்சி அலுவலகம் அல்லது மாநில எரிசக்தி முகமையில் கேளுங்கள்.
      sources: [model_written]

- code: compost_subsidy
  category: scheme
  name: {en: vermicompost subsidy, hi: वर्मी कम्पोस्ट अनुदान, ta: மண்புழு உர மானியம்}
  aliases: [subsidy on vermicompost, subsidy for vermicompost, vermicompost unit]
  facts:
    - text:
        en: The horticulture and agriculture departments pay part of the cost of a vermicompost unit or bed. Apply at the block office with your land record before you build it.
        hi: उद्यान और कृषि विभाग वर्मी कम्पोस्ट इकाई या बेड की लागत का कुछ हिस्सा देते हैं। बनाने से पहले खतौनी के साथ ब्लॉक कार्यालय में आवेदन करें।
        ta: மண்புழு உரக்கூடம் அல்லது படுக்கைச் செலவில் ஒரு பகுதியைத் தோட்டக்கலை, வேளாண் துறைகள் தருகின்றன. அமைக்கும் முன் பட்டாவுடன் வட்டார அலுவலகத்தில் விண்ணப்பியுங்கள்.
      sources: [model_written]

- code: agroforestry
  category: scheme
  name: {en: agroforestry, hi: कृषि वानिकी, ta: வேளாண் காடுகள்}
  aliases: [agro forestry, farm forestry, tree plantation scheme, krishi vaniki]
  facts:
    - text:
        en: Most states give tree saplings for farmland free or cheaply. Ask the forest range office or block agriculture office before the monsoon, and plant them along the field's edges.
        hi: ज़्यादातर राज्य खेत के लिए पेड़ों के पौधे मुफ्त या सस्ते देते हैं। मानसून से पहले वन रेंज या ब्लॉक कृषि कार्यालय में पूछें और इन्हें मेड़ पर लगाएं।
        ta: பெரும்பாலான மாநிலங்கள் விளைநிலத்துக்கு மரக்கன்றுகளை இலவசமாக அல்லது மலிவாகத் தருகின்றன. மழைக்கு முன் வனச்சரக அல்லது வட்டார வேளாண் அலுவலகத்தில் கேட்டு, வரப்போரம் நடுங்கள்.
      sources: [model_written]

- code: machine_hire
  category: scheme
  name: {en: hiring machines, hi: किराये की मशीनें, ta: வாடகை இயந்திரங்கள்}
  aliases: [custom hiring, machine on rent, tractor on rent, machinery rent, किराये पर मशीन, வாடகை இயந்திரம், இயந்திர வாடகை]
  facts:
    - text:
        en: Custom hiring centres rent out tractors and implements by the hour. The block agriculture office lists those near you, and takes subsidy applications for opening one.
        hi: कस्टम हायरिंग केंद्र ट्रैक्टर और यंत्र घंटे के हिसाब से किराये पर देते हैं। पास के केंद्रों की सूची और नया केंद्र खोलने के अनुदान के लिए ब्लॉक कृषि कार्यालय जाएं।
        ta: வாடகை மையங்களில் டிராக்டரும் கருவிகளும் மணிக்கணக்கில் கிடைக்கும். அருகிலுள்ள மையங்களுக்கும், புதிய மையம் தொடங்க மானியத்துக்கும் வட்டார வேளாண் அலுவலகத்தை அணுகுங்கள்.
      sources: [model_written]

- code: grain_storage
  category: harvest
  name: {en: grain storage, hi: अनाज भंडारण, ta: தானியச் சேமிப்பு}
  aliases: [stored grain, storage pest, storage pests, store grain, भंडारण, अनाज में घुन, घुन, bhandaran, ghun, சேமிப்புப் பூச்சி, தானியம் சேமிக்க]
  facts:
    - text:
        en: Dry the grain until it cracks between the teeth, cool it, and seal it in clean airtight bins or bags off the floor. Sun it again if weevils appear, and never use fumigant tablets indoors, because the gas kills.
        hi: दाना कट की आवाज़ आने तक सुखाएं, ठंडा करें और साफ हवाबंद कोठी या बोरी में ज़मीन से ऊपर रखें। घुन दिखे तो फिर धूप दिखाएं, और घर में गैस वाली गोलियां कभी न रखें, उनकी गैस जानलेवा है।
        ta: தானியத்தை நன்கு காயவைத்து, ஆறவிட்டு, காற்றுப் புகாத கலனில் தரைக்கு மேல் வையுங்கள். வண்டு வந்தால் மீண்டும் வெயிலில் போடுங்கள்; புகை மாத்திரையின் வாயு உயிரைக் கொல்லும், வீட்டில் அதைப் பயன்படுத்தவே கூடாது.
      sources: [model_written]

- code: crop_residue
  category: harvest
  name: {en: crop residue, hi: पराली प्रबंधन, ta: பயிர்க் கழிவு மேலாண்மை}
  aliases: [stubble, straw management, decomposer, पराली, फसल अवशेष, नरवाई, डीकंपोजर, parali, பயிர்க் கழிவு, வைக்கோல் மக்க]
  facts:
    - text:
        en: Do not burn it, because that destroys nutrients and can bring a fine. Chop it into moist soil with a decomposer, sow through it with a Happy Seeder or Super Seeder, or bale it for fodder.
        hi: इसे न जलाएं, इससे पोषक तत्व नष्ट होते हैं और जुर्माना लग सकता है। काटकर डीकंपोज़र के साथ नम मिट्टी में मिलाएं, हैप्पी सीडर या सुपर सीडर से सीधी बुवाई करें, या चारे के लिए गांठें बनवाएं।
        ta: எரிக்காதீர்கள்; சத்து அழியும், அபராதமும் வரலாம். நறுக்கி மட்கவைக்கும் நுண்ணுயிருடன் ஈர மண்ணில் மடக்குங்கள், அல்லது தீவனத்துக்குக் கட்டாகக் கட்டுங்கள்.
      sources: [model_written]
